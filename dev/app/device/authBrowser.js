export const authBrowserStandIns = () => ({});
