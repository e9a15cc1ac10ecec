import { routes, type PaymentInput } from '@landau/contract';
import type { Api } from '../../../core/api/api-client';

export const chargesRepository = (api: Api) => ({
  charges: (id: string) => api.call(routes.getCharges, { params: { id } }),
  charge: (id: string, body: PaymentInput) =>
    api.call(routes.createPayment, { params: { id }, body }),
  payment: (id: string) => api.call(routes.getPayment, { params: { id } }),
});
