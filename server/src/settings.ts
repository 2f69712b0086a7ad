import { z } from 'zod';

const trustProxySchema = z
  .string()
  .refine((value) => value !== 'true', 'must be a hop count or a list of addresses, not "true"')
  .transform((value) => (/^\d+$/.test(value) ? Number(value) : value));

const urlListSchema = z
  .string()
  .transform((list) => list.split(',').map((url) => url.trim()))
  .pipe(z.array(z.url()));

export const serverSettingsSchema = z.object({
  DATABASE_URL: z.string(),
  PORT: z.coerce.number().int().min(0).max(65535),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  SESSION_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  HOST: z.string().optional(),
  TRUST_PROXY: trustProxySchema.optional(),
  RETURN_URLS: urlListSchema.default([]),
});
