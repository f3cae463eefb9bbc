import { z } from 'zod';
import { readCode, readEmail, readNewPassword } from '../input/credentials';
import { readName } from '../input/name';
import { readPhone } from '../input/phone';
import { typed } from '../input/reading';
import { user } from '../members/schemas';
import { id, instant } from '../route';

export const email = typed(readEmail);
export const newPassword = typed(readNewPassword);
const givenPassword = z.string().min(1, 'password_empty').max(1024);
export const smsCode = typed(readCode);

export const signUpInput = z.object({
  email,
  password: newPassword,
  /** Needed where there is no `identity` provider: the code in the link that `personal` prints. */
  setupCode: z.string().max(200).optional(),
});
/** From an earlier session's reply on this device. It spares the texted code. */
export const deviceToken = z.string().max(200).optional();
export const signInInput = z.object({ email, password: givenPassword, deviceToken });
export const emailChangeInput = z.object({ email, password: givenPassword });
export const numberChangeInput = z.object({ phone: typed(readPhone), password: givenPassword });
export const passwordChangeInput = z.object({ currentPassword: givenPassword, newPassword });

/** A birth date's meaning depends on today, so `readBirthDate` reads it where the clock is. */
export const identityInput = z.object({
  name: typed(readName),
  birthDate: z.string().max(200),
  phone: typed(readPhone),
});
export type IdentityInput = z.output<typeof identityInput>;

export const session = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** In a new session's reply, and not in a refresh's. */
  deviceToken: z.string().optional(),
  user,
});
export type Session = z.output<typeof session>;

export const sentCode = z.object({ phone: z.string(), expiresAt: instant, resendAt: instant });
export type SentCode = z.output<typeof sentCode>;

export const verificationState = z.object({
  pending: sentCode.nullable(),
  lockedUntil: instant.nullable(),
});
export type VerificationState = z.output<typeof verificationState>;

export const device = z.object({
  id,
  /** Its browser and system, where it named them. */
  name: z.string().nullable(),
  isCurrent: z.boolean(),
  isSignedIn: z.boolean(),
  /** The last sign-in or token refresh. */
  lastUsedAt: instant,
  createdAt: instant,
});
export type Device = z.output<typeof device>;
