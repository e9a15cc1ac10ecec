import { routes } from '@landau/contract';
import type { Api } from '../../../core/api/api-client';

export const tripsRepository = (api: Api) => ({
  get: (id: string) => api.call(routes.getTrip, { params: { id } }),
  pastPage: (cursor?: string) =>
    api.call(routes.listTrips, { query: { tab: 'past', cursor } }),
  accept: (id: string) => api.call(routes.acceptTrip, { params: { id } }),
  decline: (id: string, reason: string | null) =>
    api.call(routes.declineTrip, { params: { id }, body: { reason } }),
});
