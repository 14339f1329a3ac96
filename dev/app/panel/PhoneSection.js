export const PhoneSection = () => null;
