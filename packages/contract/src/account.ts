import { z } from 'zod';
import { maxLength, maxPhotoBytes } from './limits';
import { phoneSchema } from './phone';
import { idSchema, instantSchema, nameText, userText } from './values';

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

const secretSchema = userText(maxLength.token).min(16);

export const codeRequestSchema = z.object({
  phone: phoneSchema,
  language: languageSchema.optional(),
  /** Random, and kept by the phone: it tells the phone's tries from a stranger's. */
  deviceKey: secretSchema.optional(),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeCheckSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite(typed => typed.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'Expected six digits'),
  /** Random: after a lost reply, the used code works again with the same key. */
  retryKey: secretSchema.optional(),
});
export type CodeCheck = z.infer<typeof codeCheckSchema>;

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
  name: nameText.min(1).optional(),
  company: nameText.nullish(),
  language: languageSchema.optional(),
  /** Null removes the photo. A path, as in a profile sent back whole, changes nothing. */
  photoUrl: z.string().nullish(),
});
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const photoUploadSchema = profileChangeSchema.extend({
  base64: z.string().max(Math.ceil(maxPhotoBytes / 3) * 4),
});

export const deviceSchema = z.object({
  pushToken: userText(maxLength.token).min(1),
  platform: z.enum(['ios', 'android', 'web']),
});
export type Device = z.infer<typeof deviceSchema>;
