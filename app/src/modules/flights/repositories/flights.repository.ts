import { routes, type Booking } from '@landau/contract';
import type { Api } from '../../../core/api/api-client';

export const flightsRepository = (api: Api) => ({
  ofTrip: ({ id, flightCarrier, flightNumber, flightDate }: Booking) =>
    api.call(routes.getFlight, {
      query: {
        carrier: flightCarrier,
        number: flightNumber ?? '',
        date: flightDate ?? '',
        tripId: id,
      },
    }),
});
