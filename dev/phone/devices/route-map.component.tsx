import type { ReactNode } from 'react';
import type { RouteMapProps } from '../../../app/src/core/devices';

export function RouteMap(_: RouteMapProps): ReactNode {
  return null;
}
