import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Runtime } from '../runtime';
import { EmptyState, Mark } from '../shared/components';
import { useObservable } from '../shared/hooks';
import { createLazyComponent } from '../shared/lazy-component';
import { themedStyles } from '../shared/theme';
import { ShiftProviders } from './shift-providers.component';
import { ShiftNavigator } from './shift.navigator';

const EntranceNavigator = createLazyComponent(
  async () => (await import('./entrance.navigator')).EntranceNavigator,
);

export function PhaseNavigator({ runtime }: { runtime: Runtime }): ReactNode {
  const styles = useStyles();
  const phase = useObservable(runtime.phase);
  switch (phase.name) {
    case 'starting':
      return (
        <View style={styles.launch}>
          <Mark size={120} />
        </View>
      );
    case 'unreadable':
      return (
        <EmptyState
          icon="save-outline"
          title="Could not read this phone's storage"
          text="Nothing has been deleted. Try again, or restart the phone."
          action={{ label: 'Try again', onPress: runtime.ready }}
        />
      );
    case 'signed-out':
      return (
        <EntranceNavigator entrance={runtime.entrance} notice={phase.notice} />
      );
    case 'signed-in':
      return (
        <ShiftProviders key={phase.shift.userId} shift={phase.shift}>
          <ShiftNavigator tapped={runtime.tapped} />
        </ShiftProviders>
      );
  }
}

const useStyles = themedStyles(colors => ({
  // Carries on from the system's launch screen, which is the same by day and night.
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onBrass,
  },
}));
