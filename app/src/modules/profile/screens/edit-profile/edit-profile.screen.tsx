import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../../shared/components';

export function EditProfileScreen(): ReactNode {
  return (
    <Screen title="Edit profile">
      <Skeleton />
    </Screen>
  );
}
