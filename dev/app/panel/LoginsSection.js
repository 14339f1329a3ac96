export const LoginsSection = () => null;
