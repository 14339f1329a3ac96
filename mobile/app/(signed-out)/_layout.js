export { PlainStack as default } from '../../src/navigation/PlainStack.js';

export const unstable_settings = { anchor: 'sign-in' };
