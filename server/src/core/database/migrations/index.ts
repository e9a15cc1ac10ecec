import { Accounts1799300000000 } from './1799300000000-accounts';
import { Trips1799300001000 } from './1799300001000-trips';

export const migrations = [Accounts1799300000000, Trips1799300001000];
