export const CallsSection = () => null;
