import type { Alert } from '@landau/contract';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Card,
  Column,
  Icon,
  Text,
  Touchable,
} from '../../../shared/components';
import { counted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import { SIZE, SPACE, themedStyles } from '../../../shared/theme';
import { alertBody } from '../alert-text';
import { useAlertBanner } from '../hooks/use-alert-banner.hook';
import { AlertIcon } from './alert-icon.component';

interface Props {
  onOpen(alert: Alert): void;
  onOpenAll(): void;
}

export function AlertBanner({ onOpen, onOpenAll }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { top } = useSafeAreaInsets();
  const { banner, dismiss } = useAlertBanner();
  if (!banner) return null;

  const { alert, others } = banner;
  function open(): void {
    dismiss();
    if (others.length > 0) onOpenAll();
    else onOpen(alert);
  }
  return (
    <Card role="alert" style={[styles.banner, { top: top + SPACE.xs }]}>
      <Touchable style={styles.content} onPress={open}>
        <AlertIcon alert={alert} />
        <Column fill>
          <Text type="strong">{alert.title}</Text>
          <Text type="secondary" color="muted" numberOfLines={3}>
            {alertBody(alert, format)}
          </Text>
          {others.length > 0 && (
            <Text type="caption" color="primary">
              {`And ${counted(others.length, 'more alert')}`}
            </Text>
          )}
        </Column>
      </Touchable>
      <Touchable
        aria-label="Dismiss alert"
        style={styles.dismiss}
        onPress={dismiss}
      >
        <Icon name="close" color="muted" />
      </Touchable>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    boxShadow: `0 8px 24px ${colors.black}40`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: 0,
  },
  dismiss: {
    width: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
