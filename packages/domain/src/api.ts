import { z } from 'zod';

import { alertIdSchema, hasAlertCriteria } from './alert.ts';
import { criteriaSchema } from './criteria.ts';
import { timestampSchema } from './festival-time.ts';
import { languageSchema } from './language.ts';

const MAX_TOKEN_LENGTH = 1024;

export const sessionSchema = z.object({
  userId: z.uuid(),
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
  /** When `accessToken` expires. */
  expiresAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionRefreshSchema = z.object({ refreshToken: z.string().min(1).max(MAX_TOKEN_LENGTH) });

export const platformSchema = z.enum(['ios', 'android']);
export type DevicePlatform = z.infer<typeof platformSchema>;

export const deviceRegistrationSchema = z.object({
  // APNs tokens are hexadecimal; FCM tokens are base64url with a colon.
  pushToken: z
    .string()
    .max(MAX_TOKEN_LENGTH)
    .regex(/^[\w:-]+$/, 'must contain only letters, digits, "_", "-" and ":"'),
  platform: platformSchema,
  language: languageSchema,
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

/** The body of `PUT /v1/alerts/{id}`. The alert's name stays on the phone. */
export const alertUploadSchema = criteriaSchema
  .extend({ enabled: z.boolean() })
  .refine(hasAlertCriteria, 'at least one of tentIds, dates and slots must not be empty');
export type AlertUpload = z.infer<typeof alertUploadSchema>;

export const serverAlertSchema = criteriaSchema.extend({
  id: alertIdSchema,
  enabled: z.boolean(),
  lastTriggeredAt: timestampSchema.nullable(),
});
export type ServerAlert = z.infer<typeof serverAlertSchema>;

export const serverAlertListSchema = z.object({ alerts: z.array(serverAlertSchema) });

/** An error response, as in RFC 9457. */
export const problemSchema = z.object({
  status: z.int(),
  code: z.string(),
  title: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});
export type Problem = z.infer<typeof problemSchema>;
