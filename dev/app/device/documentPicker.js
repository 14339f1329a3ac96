export const documentPickerStandIns = () => ({});
