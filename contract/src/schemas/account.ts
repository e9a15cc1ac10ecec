import * as z from 'zod';
import {
  choice,
  email,
  optional,
  text,
  timestamp,
  verbatim,
} from './primitives';

export const ROLES = ['driver', 'manager'] as const;
export type Role = (typeof ROLES)[number];

export const alertPreferences = z.object({
  notifyTripOffers: z.boolean(),
  notifyFlightUpdates: z.boolean(),
  notifyPickupReminders: z.boolean(),
  notifyNewReservations: z.boolean(),
});
export type AlertPreferences = z.infer<typeof alertPreferences>;

export const user = z
  .object({
    id: z.string(),
    companyId: z.string(),
    authSubject: z.string(),
    fullName: z.string(),
    email: z.string(),
    phone: z.string(),
    licenceNo: z.string().nullable(),
    photoUrl: z.string().nullable(),
    role: z.enum(ROLES),
    canViewCharges: z.boolean(),
    active: z.boolean(),
    ...alertPreferences.shape,
    updatedAt: timestamp.describe('Later with every change'),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof user>;

export const company = z
  .object({
    id: z.string(),
    name: z.string(),
    logoUrl: z.string().nullable(),
    currency: z.string(),
    country: z.string(),
    dispatchPhone: z.string().nullable(),
  })
  .meta({ id: 'Company' });
export type Company = z.infer<typeof company>;

export const fullName = text(120, 'Enter a name');
export const phoneNumber = text(40, 'Enter a phone number');

const password = verbatim(200).min(1, 'Enter your password');
const newPassword = verbatim(200).min(8, 'Use at least 8 characters');

export const credentials = z.object({ email, password });
export type Credentials = z.output<typeof credentials>;

export const tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokens>;

export const signedIn = tokens.extend({ user, company });
export type SignedIn = z.infer<typeof signedIn>;

export const CODE_DIGITS = 8;

export const resetRequest = z.object({ email });

export const resetConfirmation = z.object({
  email,
  code: verbatim(40)
    .overwrite(typed => typed.replace(/[\s-]/g, ''))
    // A refinement, because `regex` would publish a pattern that rejects "1234 5678".
    .refine(
      code => code.length === CODE_DIGITS && /^\d+$/.test(code),
      `Enter the ${CODE_DIGITS}-digit code from the email`,
    ),
  newPassword,
});
export type ResetConfirmation = z.output<typeof resetConfirmation>;

export const SAME_PASSWORD = 'Choose a password other than your current one';

export const passwordChange = z
  .object({ currentPassword: password, newPassword })
  .refine(change => change.currentPassword !== change.newPassword, {
    path: ['newPassword'],
    error: SAME_PASSWORD,
  });
export type PasswordChange = z.output<typeof passwordChange>;

const licenceNo = optional(text(40));

export const profileDetails = z.object({
  fullName,
  phone: phoneNumber,
  email,
  licenceNo,
});

/** Strict, so that an attempt to set a role or permission is refused by name. */
export const profileChange = z
  .strictObject({
    ...profileDetails.shape,
    ...alertPreferences.shape,
    licenceNo: licenceNo.unwrap(),
    currentPassword: password.describe('Needed when the email changes'),
  })
  .partial();
export type ProfileChange = z.output<typeof profileChange>;

export const deviceToken = z.object({
  token: text(500),
  platform: text(20).toLowerCase(),
});
export type DeviceToken = z.output<typeof deviceToken>;

export const userInput = z.object({
  fullName,
  email,
  phone: phoneNumber,
  role: choice(ROLES),
  canViewCharges: z.boolean(),
  active: z.boolean(),
});
export type UserInput = z.output<typeof userInput>;
