import { Accounts1799300000000 } from './1799300000000-accounts';
import { Trips1799300001000 } from './1799300001000-trips';
import { Flights1799300002000 } from './1799300002000-flights';

export const migrations = [
  Accounts1799300000000,
  Trips1799300001000,
  Flights1799300002000,
];
