import { routes, type AlertReceipts, type DeviceToken } from '@landau/contract';
import type { Api } from '../../../core/api/api-client';

export const alertsRepository = (api: Api) => ({
  confirm: (body: AlertReceipts) => api.call(routes.confirmAlerts, { body }),
  registerDevice: (body: DeviceToken) =>
    api.call(routes.saveDeviceToken, { body }),
  reservation: (id: string) =>
    api.call(routes.getReservation, { params: { id } }),
});
