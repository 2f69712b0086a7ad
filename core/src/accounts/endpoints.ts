import { z } from 'zod';

import type { EndpointTable } from '../api/endpoint';
import { locationSchema } from '../locations/schemas';
import {
  accountSchema,
  codeRequestSchema,
  LANGUAGES,
  membershipInputSchema,
  membershipSchema,
  organizationInputSchema,
  organizationSchema,
  preferencesSchema,
  sessionRequestSchema,
  sessionSchema,
  tokenRequestSchema,
} from './schemas';

export const authEndpoints = {
  requestCode: {
    method: 'post',
    path: '/api/auth/codes',
    access: 'public',
    body: codeRequestSchema,
    status: 202,
  },
  createSession: {
    method: 'post',
    path: '/api/auth/sessions',
    access: 'public',
    body: sessionRequestSchema,
    response: sessionSchema,
    status: 201,
  },
  exchangeCode: {
    method: 'post',
    path: '/api/auth/tokens',
    access: 'public',
    body: tokenRequestSchema,
    response: sessionSchema,
    status: 201,
  },
  deleteSession: { method: 'delete', path: '/api/auth/sessions/current', access: 'session' },
} as const satisfies EndpointTable;

export const accountEndpoints = {
  get: { method: 'get', path: '/api/me', access: 'session', response: accountSchema },
  updatePreferences: {
    method: 'patch',
    path: '/api/me/preferences',
    access: 'session',
    body: preferencesSchema.partial(),
    response: preferencesSchema,
  },
  createOrganization: {
    method: 'post',
    path: '/api/organizations',
    access: 'session',
    body: organizationInputSchema,
    response: z.object({ organization: organizationSchema, location: locationSchema }),
    status: 201,
  },
} as const satisfies EndpointTable;

/** The language of the invitation mail. */
const mailLanguageSchema = z.object({ language: z.enum(LANGUAGES).default('en') });

export const membershipEndpoints = {
  list: {
    method: 'get',
    path: '/api/memberships',
    access: 'admin',
    response: z.array(membershipSchema),
  },
  invite: {
    method: 'post',
    path: '/api/memberships',
    access: 'admin',
    body: membershipInputSchema.extend(mailLanguageSchema.shape),
    response: membershipSchema,
    status: 201,
  },
  resend: {
    method: 'post',
    path: '/api/memberships/:id/resend',
    access: 'admin',
    body: mailLanguageSchema,
    status: 202,
  },
  update: {
    method: 'patch',
    path: '/api/memberships/:id',
    access: 'admin',
    body: membershipInputSchema.pick({ role: true }),
    response: membershipSchema,
  },
  delete: { method: 'delete', path: '/api/memberships/:id', access: 'admin' },
  accept: {
    method: 'post',
    path: '/api/memberships/:id/accept',
    access: 'session',
    response: membershipSchema,
  },
} as const satisfies EndpointTable;
