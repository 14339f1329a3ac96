export const MailSection = () => null;
