import { startTransition, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Observable } from '../../core/observable';
import { failureText } from '../format/failure-text';
import { useObservable } from '../hooks/use-observable.hook';
import { RADIUS, SIZE, SPACE, themedStyles } from '../theme';
import { Icon } from './icon.component';
import { Row } from './layout.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

// Clears the tab bar and an action bar with its caption.
const ABOVE_BARS = 116;

interface ToastContent {
  text: string;
  failed?: boolean;
  /** It takes no tap while `resting`, as it may have appeared under a double tap. */
  action?: { label: string; resting: Observable<boolean>; onPress(): void };
  forMs?: number;
}

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.text);
  const visibilityTime = content.forMs ?? (content.failed ? 6000 : 3000);
  // A transition, so that the change which the toast confirms is painted first.
  startTransition(() => Toast.show({ props: content, visibilityTime }));
}

export const showFailure = (error: unknown): void =>
  showToast({ text: failureText(error), failed: true });

function ToastAction({
  label,
  resting,
  onPress,
}: NonNullable<ToastContent['action']>): ReactNode {
  return (
    <Touchable
      style={useStyles().action}
      disabled={useObservable(resting)}
      onPress={() => {
        Toast.hide();
        onPress();
      }}
    >
      <Text type="strong" color="brass">
        {label}
      </Text>
    </Touchable>
  );
}

function ToastBody({ text, failed, action }: ToastContent): ReactNode {
  const styles = useStyles();
  return (
    <Row role="status" gap="md" style={styles.toast}>
      <Icon
        name={failed ? 'alert-circle' : 'checkmark-circle'}
        color="brass"
        size={22}
      />
      <Text type="strong" color="onNavy" style={styles.text}>
        {text}
      </Text>
      {action && <ToastAction {...action} />}
    </Row>
  );
}

const config: ToastConfig = {
  landau: ({ props, isVisible }) =>
    isVisible && <ToastBody {...(props as ToastContent)} />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="landau"
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_BARS}
    />
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: SIZE.mainButton,
    marginHorizontal: SPACE.lg,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.navyLine,
    backgroundColor: colors.navy,
  },
  text: { flex: 1, paddingVertical: SPACE.sm },
  action: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
  },
}));
