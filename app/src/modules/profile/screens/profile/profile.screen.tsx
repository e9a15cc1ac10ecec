import type { ReactNode } from 'react';
import { Screen } from '../../../../shared/components';
import { SignOutRow } from '../../components/sign-out-row.component';

export function ProfileScreen(): ReactNode {
  return (
    <Screen title="Profile">
      <SignOutRow />
    </Screen>
  );
}
