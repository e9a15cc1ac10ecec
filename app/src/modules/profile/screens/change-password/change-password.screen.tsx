import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../../shared/components';

export function ChangePasswordScreen(): ReactNode {
  return (
    <Screen title="Change password">
      <Skeleton />
    </Screen>
  );
}
