import { StyleSheet } from 'react-native';
import { SPACE } from '../../../shared/theme';

export const styles = StyleSheet.create({
  title: { flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  // Every notice and row brings the space above it. This takes back the first one's.
  header: { marginTop: -SPACE.md },
  row: { paddingTop: SPACE.md },
});
