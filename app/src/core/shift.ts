import type { Store, UnknownAction } from '@reduxjs/toolkit';
import type { AppConfig } from '../config/app-config.interface';
import type { Api } from './api/api-client';
import type { Devices } from './devices';
import { Errand } from './errand';
import type { Shelf } from './shelf';

export interface ShiftParts {
  userId: string;
  devices: Devices;
  config: AppConfig;
  api: Api;
  store: Store;
  /** This user's unsent work. It outlives a sign-out. */
  work: Shelf;
  /** What can be fetched again. A sign-out clears it. */
  cache: Shelf;
  /** Writes the store's cached slices now, as their timer stops in the background. */
  flushCache(): Promise<void>;
  signOut(): Promise<void>;
}

export type ServiceClass<Service> = new (shift: Shift) => Service;

/**
 * One user's time signed in, with its own store, client and services. The next
 * user gets new ones, so nothing of this user's can reach them.
 */
export interface Shift extends ShiftParts {
  /** This shift's one instance of a service. */
  service<Service>(kind: ServiceClass<Service>): Service;
  dispatch(action: UnknownAction): void;
  select<State, Value>(selector: (state: State) => Value): Value;
  /** Calls the listener whenever the selected value changes. */
  watch<State, Value>(
    selector: (state: State) => Value,
    listener: (value: Value) => void,
  ): void;
  /** Work that also resumes on reconnecting, on coming to the front and on a new fix. */
  errand(work: () => Promise<void>): Errand;
  eachErrand(act: (errand: Errand) => Promise<void>): Promise<void>;
  /** Settles once no errand is running, counting those that others set off. */
  errandsSettled(): Promise<void>;
  onEnd(cleanUp: () => void): void;
  end(): void;
}

export function createShift(parts: ShiftParts): Shift {
  const { store, devices } = parts;
  const services = new Map<ServiceClass<unknown>, unknown>();
  const errands: Errand[] = [];
  const cleanUps: (() => void)[] = [];
  let ended = false;

  const shift: Shift = {
    ...parts,
    service<Service>(kind: ServiceClass<Service>) {
      if (!services.has(kind)) services.set(kind, new kind(shift));
      return services.get(kind) as Service;
    },
    dispatch: action => void store.dispatch(action),
    select: selector => selector(store.getState() as never),
    watch(selector, listener) {
      let last = shift.select(selector);
      shift.onEnd(
        store.subscribe(() => {
          const value = shift.select(selector);
          if (value !== last) listener((last = value));
        }),
      );
    },
    errand(work) {
      const errand = new Errand(devices.clock, work);
      errands.push(errand);
      shift.onEnd(() => errand.stop());
      return errand;
    },
    eachErrand: async act => void (await Promise.all(errands.map(act))),
    async errandsSettled() {
      while (errands.some(errand => errand.isBusy))
        await shift.eachErrand(errand => errand.settled());
    },
    onEnd: cleanUp => (ended ? cleanUp() : void cleanUps.push(cleanUp)),
    end() {
      ended = true;
      for (const cleanUp of cleanUps.splice(0)) cleanUp();
    },
  };
  return shift;
}
