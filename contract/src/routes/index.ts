import { accountRoutes } from './account.routes';
import { chargeRoutes } from './charge.routes';
import { platformRoutes } from './platform.routes';
import { tripRoutes } from './trip.routes';
import { uploadRoutes } from './upload.routes';

export const routes = {
  ...accountRoutes,
  ...tripRoutes,
  ...uploadRoutes,
  ...chargeRoutes,
  ...platformRoutes,
};
