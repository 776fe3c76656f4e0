import * as z from 'zod';
import { profileSchema } from './records/profile';

const BAD_ADDRESS = 'Enter an e-mail address, such as name@example.com.';

const emailSchema = z
  .string(BAD_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, BAD_ADDRESS)
  .regex(z.regexes.html5Email, BAD_ADDRESS);

const password = z.string('Enter a password.').max(200, 'Use at most 200 characters.');

export const addressSchema = z.object({ email: emailSchema });
export const newPasswordSchema = z.object({
  password: password.min(8, 'Use at least 8 characters.'),
});
export const signUpSchema = addressSchema.extend(newPasswordSchema.shape);
const passwordSchema = z.object({ password: password.min(1, 'Enter your password.') });
export const signInSchema = addressSchema.extend(passwordSchema.shape);
export const openedLinkSchema = passwordSchema
  .partial()
  .extend({ token: z.string('The link has no token.').max(200) });

/** With `needsPassword`, using the link without the account's password ends it and every session. */
export const linkDetailsSchema = z.object({ email: z.string(), needsPassword: z.boolean() });
export type LinkDetails = z.infer<typeof linkDetailsSchema>;

/** What a device keeps in its keychain. */
export const credentialsSchema = z.object({
  token: z.string(),
  userId: z.string(),
  email: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** `profile` is null before Onboarding. */
export const signedInSchema = credentialsSchema.extend({ profile: profileSchema.nullable() });
export type SignedIn = z.infer<typeof signedInSchema>;

export const linkSentSchema = z.object({ delivery: z.enum(['mail', 'console']) });
export type LinkSent = z.infer<typeof linkSentSchema>;

export type Session =
  /** `guest` is the calculator alone, with no account. `elsewhere` is in another browser tab. */
  | { status: 'starting' | 'guest' | 'elsewhere' }
  | { status: 'signedOut'; notice?: string }
  | { status: 'unreadable'; reason: string }
  | { status: 'signedIn'; userId: string; email: string };
