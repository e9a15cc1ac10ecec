import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DAY, NIGHT, type Palette } from './tokens';

export * from './tokens';

export const NightContext = createContext(false);

export const useIsNight = (): boolean => useContext(NightContext);

export const useColors = (): Palette => (useIsNight() ? NIGHT : DAY);

/** Returns a hook for the current theme's style sheet, which is built on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const getStyles = weakMapMemoize((colors: Palette) =>
    StyleSheet.create(build(colors)),
  );
  return function useStyles() {
    return getStyles(useColors());
  };
}
