import { done } from '../schemas/primitives';
import { accountRoutes } from './account.routes';
import { chargeRoutes } from './charge.routes';
import type { Route } from './route';
import { tripRoutes } from './trip.routes';
import { uploadRoutes } from './upload.routes';

const checkHealth = {
  method: 'get',
  path: '/health',
  access: 'public',
  summary: 'Answers 200 when the database does',
  reply: done,
} as const satisfies Route;

/** Every route but the platform API's. */
export const routes = {
  checkHealth,
  ...accountRoutes,
  ...tripRoutes,
  ...uploadRoutes,
  ...chargeRoutes,
};
