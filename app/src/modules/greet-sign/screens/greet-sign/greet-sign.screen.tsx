import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../../shared/components';

export function GreetSignScreen(): ReactNode {
  return (
    <Screen title="Greet Sign">
      <Skeleton />
    </Screen>
  );
}
