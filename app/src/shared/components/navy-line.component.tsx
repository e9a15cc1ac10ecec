import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon.component';
import { Row } from './layout.component';
import { Text } from './text.component';

interface Props {
  icon: IconName;
  text: string;
  /** For what the driver should act on. */
  stressed?: boolean;
}

/** One line of live news on a navy card. */
export function NavyLine({ icon, text, stressed }: Props): ReactNode {
  const color = stressed ? 'brass' : 'onNavyMuted';
  return (
    <Row>
      <Icon name={icon} color={color} />
      <Text type={stressed ? 'caption' : 'secondary'} color={color}>
        {text}
      </Text>
    </Row>
  );
}
