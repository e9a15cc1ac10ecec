import { routes, type Point } from '@landau/contract';
import type { Api } from '../../../core/api/api-client';
import type { PlaceKey } from '../../../core/screens';

export const directionsRepository = (api: Api) => ({
  /** Always names the target, as the server may not have the trip's latest stage yet. */
  preview: (id: string, { lat, lng }: Point, target: PlaceKey) =>
    api.call(routes.previewRoute, {
      params: { id },
      query:
        typeof target === 'number'
          ? { lat, lng, stop: target }
          : { lat, lng, target },
    }),
});
