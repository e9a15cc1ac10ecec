import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../../shared/components';

export function NavigateScreen(): ReactNode {
  return (
    <Screen title="Navigate">
      <Skeleton />
    </Screen>
  );
}
