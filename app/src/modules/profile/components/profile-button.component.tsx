import type { ReactNode } from 'react';
import { Touchable } from '../../../shared/components';
import { useStack } from '../../../shared/hooks';
import { SIZE } from '../../../shared/theme';
import { Avatar } from './avatar.component';

export function ProfileButton(): ReactNode {
  const { navigate } = useStack();
  return (
    <Touchable aria-label="Profile" onPress={() => navigate('Profile')}>
      <Avatar size={SIZE.touch} />
    </Touchable>
  );
}
