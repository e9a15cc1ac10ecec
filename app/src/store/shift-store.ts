import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import {
  createTransform,
  persistReducer,
  persistStore,
  type Persistor,
} from 'redux-persist';
import { healthSlice } from '../core/health.slice';
import { queueSlice } from '../core/queue/queue.slice';
import type { Shelf } from '../core/shelf';
import { cursorSlice } from '../core/sync/sync.slice';
import { carryOn } from '../core/turns';
import {
  accountSlice,
  type Account,
} from '../modules/account/store/account.slice';
import { alertsSlice } from '../modules/alerts/store/alerts.slice';
import { flightsSlice } from '../modules/flights/store/flights.slice';
import { templatesSlice } from '../modules/messages/store/templates.slice';
import { locationAccessSlice } from '../modules/tracking/store/location-access.slice';
import { evidenceSlice } from '../modules/trip-log/store/evidence.slice';
import { startsSlice } from '../modules/trips/store/starts.slice';
import { trimForCache, tripsSlice } from '../modules/trips/store/trips.slice';

const STORE_KEY = 'store';

/** Saved together in one write, so that the cursor never runs ahead of what it brought. */
const CACHED = [
  cursorSlice,
  tripsSlice,
  startsSlice,
  alertsSlice,
  evidenceSlice,
  templatesSlice,
  flightsSlice,
] as const;

const rootReducer = combineSlices(
  ...CACHED,
  accountSlice,
  queueSlice,
  healthSlice,
  locationAccessSlice,
);

export async function openStore(
  account: Account,
  cache: Shelf,
): Promise<{ store: Store; persistor: Persistor }> {
  // Read here, because redux-persist overwrites the cache when its own first read fails.
  const read = (): Promise<string | null> => cache.read<string>(STORE_KEY);
  // One that stays unreadable is fetched again, or it would lock the unsent work in.
  const saved = await read().catch(read).catch(read).catch(carryOn);
  const reducer = persistReducer<ReturnType<typeof rootReducer>>(
    {
      key: STORE_KEY,
      version: 1,
      timeout: 0,
      throttle: 100,
      whitelist: CACHED.map(slice => slice.name),
      transforms: [
        createTransform(trimForCache, null, { whitelist: [tripsSlice.name] }),
      ],
      storage: {
        getItem: async () => saved,
        setItem: (_, value) => cache.write(STORE_KEY, value).catch(carryOn),
        removeItem: () => cache.remove([STORE_KEY]),
      },
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    preloadedState: { account } as ReturnType<typeof reducer>,
    middleware: defaults =>
      defaults({
        thunk: false,
        serializableCheck: false,
        immutableCheck: false,
      }),
    devTools: false,
  });
  return new Promise(resolve => {
    const persistor: Persistor = persistStore(store, null, () =>
      resolve({ store, persistor }),
    );
  });
}
