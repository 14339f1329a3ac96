export const ChecksSection = () => null;
