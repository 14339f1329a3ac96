export const PolicySection = () => null;
