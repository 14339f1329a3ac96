import { button, field } from './phones.js';

/** Signs in through the screen, as a person would. */
export async function signInByHand(page, { tenantCode, email, password }) {
  await field(page, 'Company code').fill(tenantCode);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
