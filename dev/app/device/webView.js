export const webViewStandIns = () => ({});
