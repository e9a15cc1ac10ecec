import {
  routes,
  type PasswordChange,
  type ProfileChange,
} from '@landau/contract';
import type { Api } from '../../../core/api/api-client';

export const profileRepository = (api: Api) => ({
  update: (body: ProfileChange) => api.call(routes.updateMe, { body }),
  changePassword: (body: PasswordChange) =>
    api.call(routes.changePassword, { body }),
  savePhoto: (imageBase64: string) =>
    api.call(routes.savePhoto, { body: { imageBase64 } }),
  photo: (photoUrl: string) =>
    api.call(routes.getPhoto, {
      params: { id: photoUrl.replace(/^.*\//, '') },
    }),
});
