export const auth = {
  promise: 'Your work, with nothing left on your phone.',
  companyCode: 'Company code',
  email: 'Email',
  password: 'Password',
  required: 'Fill this in.',
  signIn: 'Sign in',
};
