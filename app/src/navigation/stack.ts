import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { StackParams } from '../core/screens';
import { useColors, useIsNight } from '../shared/theme';

export const Stack = createNativeStackNavigator<StackParams>();

/** The signed-in navigator, for what happens outside its screens. */
export const signedInNavigationRef =
  createNavigationContainerRef<StackParams>();

export const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait',
};

export function useNavigationTheme(): Theme {
  const { primary, ground, card, ink, line } = useColors();
  const base = useIsNight() ? DarkTheme : DefaultTheme;
  return useMemo(
    () => ({
      ...base,
      colors: {
        ...base.colors,
        primary,
        card,
        background: ground,
        text: ink,
        border: line,
      },
    }),
    [base, primary, card, ground, ink, line],
  );
}
