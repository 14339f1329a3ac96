export const webViewAdapters = () => ({});
