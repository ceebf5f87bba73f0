import {
  codeCheckSchema,
  codeRequestSchema,
  deviceSchema,
  photoUploadSchema,
  profileChangeSchema,
  refreshRequestSchema,
  sessionSchema,
  userSchema,
} from '../account';
import type { Endpoint } from '../endpoint';
import { doneSchema } from '../values';

export const accountEndpoints = {
  requestCode: {
    method: 'post',
    path: '/auth/otp',
    summary: 'Text a one-time code to a phone',
    open: true,
    body: codeRequestSchema,
    reply: doneSchema,
    refusals: [
      'phone_not_mobile',
      'phone_country_not_served',
      'too_many_attempts',
      'sms_allowance_spent',
      'sms_unavailable',
    ],
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Sign in with the code',
    open: true,
    body: codeCheckSchema,
    reply: sessionSchema,
    refusals: ['wrong_code', 'too_many_attempts'],
  },
  refreshSession: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    open: true,
    body: refreshRequestSchema,
    reply: sessionSchema,
    refusals: ['unauthenticated'],
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this sign-in and its sockets',
    reply: doneSchema,
  },
  revokeSession: {
    method: 'post',
    path: '/auth/revoke',
    summary:
      'End the sign-in of a refresh token, however old its session token',
    open: true,
    body: refreshRequestSchema.pick({ refreshToken: true }),
    reply: doneSchema,
  },
  getProfile: {
    method: 'get',
    path: '/me',
    summary: 'Read the profile',
    reply: userSchema,
  },
  changeProfile: {
    method: 'patch',
    path: '/me',
    summary: 'Change name, company or language, or remove the photo',
    body: profileChangeSchema,
    reply: userSchema,
  },
  setPhoto: {
    method: 'put',
    path: '/me/photo',
    summary: 'Set the profile photo, with other changes or none of them',
    body: photoUploadSchema,
    reply: userSchema,
    refusals: ['invalid_photo'],
  },
  deleteProfile: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the profile and its personal data',
    reply: doneSchema,
    refusals: ['active_order'],
  },
  registerDevice: {
    method: 'put',
    path: '/me/device',
    summary: "Register this phone's push token",
    body: deviceSchema,
    reply: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
