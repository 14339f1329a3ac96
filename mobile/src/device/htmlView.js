export const htmlViewAdapters = () => ({});
