export const startAccounts = () => ({});
