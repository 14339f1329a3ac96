export const htmlViewStandIns = () => ({});
