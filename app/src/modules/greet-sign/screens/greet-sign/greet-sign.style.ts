import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../../../shared/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  sign: { flex: 1, alignItems: 'center', gap: SPACE.sm, userSelect: 'none' },
  company: { alignSelf: 'stretch' },
  close: {
    position: 'absolute',
    right: SPACE.sm,
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
