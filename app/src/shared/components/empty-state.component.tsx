import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';
import { Button, type ButtonProps } from './button.component';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  text: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, text, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={34} color="primary" />
      </View>
      <Text role="heading" type="heading" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {text}
      </Text>
      {action && <Button look="tinted" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
  },
  disc: {
    marginBottom: SPACE.sm,
    padding: SPACE.xl,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryTint,
  },
  action: { marginTop: SPACE.md, minWidth: 160 },
}));
