import {
  routes,
  type Credentials,
  type ResetConfirmation,
} from '@landau/contract';
import type { Api } from '../../../core/api/api-client';

export const signInRepository = (api: Api) => ({
  signIn: (body: Credentials) => api.call(routes.signIn, { body }),
  refresh: (refreshToken: string) =>
    api.call(routes.refresh, { body: { refreshToken } }),
  signOut: (refreshToken: string) =>
    api.call(routes.signOut, { body: { refreshToken } }),
  requestCode: (email: string) =>
    api.call(routes.requestReset, { body: { email } }),
  choosePassword: (body: ResetConfirmation) =>
    api.call(routes.confirmReset, { body }),
});

export type SignInRepository = ReturnType<typeof signInRepository>;
