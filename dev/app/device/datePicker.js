export const datePickerStandIns = () => ({});
