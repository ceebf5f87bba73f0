import { z } from 'zod';
import { maxLength, maxPhotoBytes } from './limits';
import { phoneSchema } from './phone';
import { idSchema, instantSchema, userText } from './values';

export const languages = ['en', 'fi', 'lt'] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  /** Empty until Profile setup is done. */
  name: z.string(),
  company: z.string().nullable(),
  /** A path on the server. */
  photoUrl: z.string().nullable(),
  language: languageSchema,
  roles: z.array(z.enum(['customer', 'driver'])),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const codeRequestSchema = z.object({
  phone: phoneSchema,
  language: languageSchema.optional(),
});
export const codeCheckSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite(typed => typed.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'Expected six digits'),
});

export const sessionSchema = z.object({
  sessionToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const refreshRequestSchema = z.object({
  refreshToken: userText(maxLength.token),
  /** Random, and kept until a reply arrives: a retry with it never counts as reuse. */
  retryKey: userText(maxLength.token).optional(),
});
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const profileChangeSchema = z.object({
  name: userText(maxLength.name).min(1).optional(),
  company: userText(maxLength.name).nullish(),
  language: languageSchema.optional(),
});
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const photoUploadSchema = z.object({
  base64: z.string().max(Math.ceil(maxPhotoBytes / 3) * 4),
});

export const deviceSchema = z.object({
  pushToken: userText(maxLength.token).min(1),
  platform: z.enum(['ios', 'android', 'web']),
});
export type Device = z.infer<typeof deviceSchema>;
