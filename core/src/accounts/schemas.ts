import { z } from 'zod';

import { ALERT_KINDS } from '../alerts/schemas';
import { idSchema, nameSchema, timestampSchema } from '../api/fields';
import { describeProblem } from '../api/problems';
import { locationInputSchema } from '../locations/schemas';
import { ROLES } from './roles';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Accepts the code as people paste it, with spaces or hyphens. */
const signInCodeSchema = z
  .string()
  .max(32)
  .transform((code) => code.replace(/[\s-]/g, ''))
  .refine((code) => /^\d{8}$/.test(code), describeProblem('invalidCode', 'must be 8 digits'));

function isValidLocale(locale: string): boolean {
  try {
    return Intl.getCanonicalLocales(locale).length === 1;
  } catch {
    return false;
  }
}

export const localeSchema = z
  .string()
  .max(64)
  .refine(isValidLocale, describeProblem('invalidLocale', 'must be a BCP 47 tag such as de-DE'));

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('en'),
});

export const sessionRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const SIGN_IN_PAGE_PATH = '/auth/sign-in';
/** The app route, under the web origin or `watthall://`, that the sign-in page returns to. */
export const SIGN_IN_RETURN_ROUTE = 'signed-in';

/** The query of the sign-in page, which redirects to `returnUrl?code=…&state=…`. */
export const signInPageQuerySchema = z.object({
  returnUrl: z.string().max(500),
  state: z.string().regex(/^[\w-]{16,128}$/),
  /** The base64url SHA-256 digest of the `codeVerifier` (PKCE S256). */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  language: z.enum(LANGUAGES).default('en'),
});
export type SignInPageQuery = z.infer<typeof signInPageQuerySchema>;

export const tokenRequestSchema = z.object({
  code: z.string().regex(/^[\w-]{16,128}$/),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

/** `token` is a JWT whose `sub` is the user id. */
export const sessionSchema = z.object({ token: z.string() });

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
});
export type Organization = z.infer<typeof organizationSchema>;

export const organizationInputSchema = z.object({
  name: nameSchema,
  location: locationInputSchema,
});
export type OrganizationInput = z.infer<typeof organizationInputSchema>;

export const membershipInputSchema = z.object({ email: emailSchema, role: z.enum(ROLES) });
export type MembershipInput = z.infer<typeof membershipInputSchema>;

export const membershipSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema.nullable(),
  email: z.string(),
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active']),
});
export type Membership = z.infer<typeof membershipSchema>;

export const preferencesSchema = z.object({
  /** `null` follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  /** `null` follows the device. */
  locale: localeSchema.nullable(),
  backgroundTimeoutMin: z.int().min(5).max(240),
  alertKinds: z.array(z.enum(ALERT_KINDS)).max(ALERT_KINDS.length),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  locale: null,
  backgroundTimeoutMin: 30,
  alertKinds: [...ALERT_KINDS],
};

const invitationSchema = z.object({
  id: idSchema,
  organizationName: z.string(),
  role: z.enum(ROLES),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const accountSchema = z.object({
  user: z.object({ id: idSchema, email: z.string() }),
  organization: organizationSchema.nullable(),
  role: z.enum(ROLES).nullable(),
  invitations: z.array(invitationSchema),
  preferences: preferencesSchema,
});
export type Account = z.infer<typeof accountSchema>;
