import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../theme';

export function Card({
  navy,
  style,
  ...rest
}: ViewProps & { navy?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, navy && styles.navy, style]} {...rest} />;
}

/** A card of rows, with a line between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  navy: { borderColor: colors.navy, backgroundColor: colors.navy },
  list: { gap: 0, paddingVertical: SPACE.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));
