import { AxiosError, type AxiosAdapter } from 'axios';
import type { Observable } from '../../../app/src/core/observable';
import type { Conditions } from '../conditions';

/** Airplane mode fails new requests, and cuts off those under way. */
export const radio =
  (conditions: Observable<Conditions>, carry: AxiosAdapter): AxiosAdapter =>
  request =>
    new Promise((resolve, reject) => {
      const failIfOffline = (): boolean => {
        const { airplane } = conditions.get();
        if (airplane)
          reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
        return airplane;
      };
      if (!failIfOffline())
        carry(request)
          .then(resolve, reject)
          .finally(conditions.subscribe(failIfOffline));
    });
