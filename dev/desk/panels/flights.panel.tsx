import type { ReactNode } from 'react';

export function FlightsPanel(): ReactNode {
  return null;
}
