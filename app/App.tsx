import type { ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { PhaseNavigator } from './src/navigation/phase.navigator';
import type { Runtime } from './src/runtime';
import { CrashBoundary } from './src/shared/components';
import { DAY, NIGHT, NightContext } from './src/shared/theme';

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  const isNight = useColorScheme() === 'dark';
  const { ground } = isNight ? NIGHT : DAY;
  return (
    <View style={{ flex: 1, backgroundColor: ground }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <NightContext value={isNight}>
          <StatusBar barStyle={isNight ? 'light-content' : 'dark-content'} />
          <CrashBoundary>
            <PhaseNavigator runtime={runtime} />
          </CrashBoundary>
        </NightContext>
      </SafeAreaProvider>
    </View>
  );
}
