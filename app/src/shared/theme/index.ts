import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DAY, NIGHT, type Palette } from './tokens';

export * from './tokens';

export const NightContext = createContext(false);

export const useIsNight = (): boolean => useContext(NightContext);

export const useColors = (): Palette => (useIsNight() ? NIGHT : DAY);

/** Builds a style sheet for each theme, and gives the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const day = StyleSheet.create(build(DAY));
  const night = StyleSheet.create(build(NIGHT));
  return function useStyles() {
    return useIsNight() ? night : day;
  };
}
