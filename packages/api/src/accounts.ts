import * as v from 'valibot';
import { createOpaqueIdSchema } from './fields';

/** How long a subscription stays valid after expiresAt while its renewal cannot be checked. */
export const RENEWAL_GRACE_MS = 30 * 86_400_000;

const EMAIL_MESSAGE = 'must be one e-mail address';

export const emailSchema = v.pipe(
  v.string(EMAIL_MESSAGE),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  v.check((email) => email.lastIndexOf('.') > email.indexOf('@'), EMAIL_MESSAGE),
);

export const signInCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.regex(/^\d{6}$/, 'must be 6 digits'),
);

const devicePlatformSchema = v.picklist(['android', 'ios']);

export const deviceRequestSchema = v.object({
  deviceToken: createOpaqueIdSchema(1024),
  platform: devicePlatformSchema,
  /** The unit of distances and depths in the text of this phone's pushes. */
  lengthUnit: v.optional(v.picklist(['m', 'ft']), 'm'),
  /** iOS only: the user has granted critical alerts. */
  allowsCriticalAlerts: v.optional(v.boolean(), false),
});

export const activationRequestSchema = v.object({
  /** The App Store's signed transaction (a JWS) or Google Play's purchase token. */
  receipt: createOpaqueIdSchema(16_384),
});

export const entitlementSchema = v.object({
  premium: v.boolean(),
  /** ISO 8601; null for a purchase that does not expire, and without a purchase. */
  expiresAt: v.nullable(v.string()),
  source: v.nullable(v.string()),
});

export const credentialsSchema = v.object({ uid: v.string(), token: v.string() });
export const accountSchema = v.object({
  uid: v.string(),
  email: v.nullable(v.string()),
  entitlement: entitlementSchema,
});
export const signInResponseSchema = v.object({ ...accountSchema.entries, token: v.string() });

export type DevicePlatform = v.InferOutput<typeof devicePlatformSchema>;
export type Device = v.InferOutput<typeof deviceRequestSchema>;
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type Credentials = v.InferOutput<typeof credentialsSchema>;
export type Account = v.InferOutput<typeof accountSchema>;
