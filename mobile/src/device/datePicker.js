export const datePickerAdapters = () => ({});
