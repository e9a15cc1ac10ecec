import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../../shared/components';

export function MessageScreen(): ReactNode {
  return (
    <Screen title="Message">
      <Skeleton />
    </Screen>
  );
}
