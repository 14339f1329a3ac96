export const OpenUntil = () => null;
