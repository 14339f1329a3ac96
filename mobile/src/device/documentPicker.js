export const documentPickerAdapters = () => ({});
