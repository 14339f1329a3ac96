import { z } from 'zod';
import { email, line, text } from './fields.js';
import { limits } from './limits.js';

const roleSchema = z.enum(['employee', 'admin']);
export const languageSchema = z.enum(['en', 'ja']);

const newPasswordSchema = text(limits.passwordMaxCharacters).min(
  limits.passwordMinCharacters,
  `Use at least ${limits.passwordMinCharacters} characters`,
);

export const newUserSchema = z.strictObject({
  email,
  displayName: line(),
  role: roleSchema.default('employee'),
  mobile: line(50).optional(),
  password: newPasswordSchema.optional(),
  language: languageSchema.optional(),
});

export const userChangeSchema = z
  .strictObject({
    displayName: line(),
    role: roleSchema,
    mobile: line(50).nullable(),
    password: newPasswordSchema,
    disabled: z.boolean(),
  })
  .partial()
  .refine((change) => Object.values(change).some((value) => value !== undefined), 'Name something to change');

export const preferenceChoices = {
  theme: ['system', 'light', 'dark'],
  language: ['system', ...languageSchema.options],
};

export const preferencesSchema = z
  .strictObject({ theme: z.enum(preferenceChoices.theme), language: z.enum(preferenceChoices.language) })
  .partial();

// Looser than the fields above, so that a misspelt code or email is just a wrong sign-in.
// A Japanese keyboard may give letters and digits in full width.
const typed = (maxLength) => line(maxLength).normalize('NFKC');
const typedPassword = text(limits.passwordMaxCharacters).min(1);

const signInCode = typed(50)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${limits.signInCodes.digits}}$`), `A code has ${limits.signInCodes.digits} digits`);

export const companySchema = z.object({ tenantCode: typed(200).toUpperCase() });
export const accountSchema = companySchema.extend({ email: typed(254).toLowerCase() });
export const passwordSignInSchema = accountSchema.extend({ password: typedPassword });
export const passwordResetSchema = accountSchema.extend({ code: signInCode, password: newPasswordSchema });
export const secondStepSchema = z.object({ challenge: text(2000), code: signInCode });
export const passwordChangeSchema = z.object({ currentPassword: typedPassword, newPassword: newPasswordSchema });
