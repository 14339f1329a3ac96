import { button, field } from './phones.js';

export async function enterCompanyCode(page, tenantCode) {
  await field(page, 'Company code').fill(tenantCode);
  await button(page, 'Continue').click();
}

/** Signs in through the screen, as a person would. */
export async function signInByHand(page, { tenantCode, email, password }) {
  await enterCompanyCode(page, tenantCode);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
