export const NextEvent = () => null;
