export const connectors = {
  title: 'Connect your account',
  hint: 'Sign in to {{name}} once. Inro keeps the account sealed on its server, never on your phone.',
  unnamed: 'your company’s system',
  connect: 'Connect',
};
