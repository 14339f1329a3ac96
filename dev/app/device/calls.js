export const callStandIns = () => ({});
