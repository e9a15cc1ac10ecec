import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../../shared/components';

export function FlightStatusScreen(): ReactNode {
  return (
    <Screen title="Flight Status">
      <Skeleton />
    </Screen>
  );
}
