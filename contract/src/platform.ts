// A separate entry point, so that the app neither bundles nor builds these schemas.
import { routes } from './routes';
import { platformRoutes } from './routes/platform.routes';

export * from './routes/platform.routes';
export * from './schemas/platform';

export const allRoutes = { ...routes, ...platformRoutes };
