import { z } from 'zod';
import { email, line, text } from './fields.js';
import { limits } from './limits.js';

export const roleSchema = z.enum(['employee', 'admin']);

export const newPasswordSchema = text(limits.passwordMaxCharacters).min(
  limits.passwordMinCharacters,
  `Use at least ${limits.passwordMinCharacters} characters`,
);

export const newUserSchema = z.strictObject({
  email,
  displayName: line(),
  role: roleSchema.default('employee'),
  password: newPasswordSchema.optional(),
});

// Looser than the schemas above, so that a misspelt code or email is just a wrong sign-in.
export const passwordSignInSchema = z.object({
  tenantCode: line().toUpperCase(),
  email: line(254).toLowerCase(),
  password: text(limits.passwordMaxCharacters).min(1),
});
