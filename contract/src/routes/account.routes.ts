import * as z from 'zod';
import {
  credentials,
  deviceToken,
  passwordChange,
  profileChange,
  resetConfirmation,
  resetRequest,
  signedIn,
  tokens,
  user,
} from '../schemas/account';
import { bodyBytesFor, imageBase64, MAX_PHOTO_BYTES } from '../schemas/image';
import { byId, done, verbatim } from '../schemas/primitives';
import type { Route } from './route';

const refreshToken = z.object({ refreshToken: verbatim(200).min(1) });

export const accountRoutes = {
  signIn: {
    method: 'post',
    path: '/auth/sign-in',
    access: 'public',
    summary: 'Sign in with email and password',
    body: credentials,
    reply: signedIn,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    summary:
      'Get new tokens. The old refresh token holds until its successor is used',
    body: refreshToken,
    reply: tokens,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    access: 'public',
    summary: "End this device's sign-in and drop its device token",
    body: refreshToken,
    reply: done,
  },
  requestReset: {
    method: 'post',
    path: '/auth/password-reset',
    access: 'public',
    summary: 'Mail a reset code. The reply is the same for any address',
    body: resetRequest,
    reply: done,
  },
  confirmReset: {
    method: 'post',
    path: '/auth/password-reset/confirm',
    access: 'public',
    summary: 'Choose a password with an invitation or reset code',
    body: resetConfirmation,
    reply: done,
  },
  getMe: {
    method: 'get',
    path: '/me',
    access: 'driver',
    summary: 'The signed-in user',
    reply: user,
  },
  updateMe: {
    method: 'patch',
    path: '/me',
    access: 'driver',
    summary: 'Edit own details and alert preferences',
    body: profileChange,
    reply: user,
  },
  changePassword: {
    method: 'post',
    path: '/me/password',
    access: 'driver',
    summary: 'Change password and sign other devices out',
    body: passwordChange,
    reply: done,
  },
  savePhoto: {
    method: 'put',
    path: '/me/photo',
    access: 'driver',
    summary: 'Replace the profile photo',
    body: z.object({ imageBase64 }),
    maxBodyBytes: bodyBytesFor(MAX_PHOTO_BYTES),
    reply: user,
  },
  getPhoto: {
    method: 'get',
    path: '/photos/:id',
    access: 'driver',
    summary: "The caller's own photo, as `photoUrl` names it",
    params: byId,
    reply: z.instanceof(Uint8Array<ArrayBufferLike>),
    replyType: 'image/jpeg',
  },
  saveDeviceToken: {
    method: 'put',
    path: '/me/device-token',
    access: 'driver',
    summary: 'Register this device for alerts',
    body: deviceToken,
    reply: done,
  },
} as const satisfies Record<string, Route>;
