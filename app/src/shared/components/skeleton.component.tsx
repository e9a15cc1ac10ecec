import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme';
import { Card } from './card.component';
import { Column } from './layout.component';

const LINE_WIDTHS = ['45%', '80%', '60%'] as const;

export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: cards }, (_, card) => (
        <Card key={card}>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  line: {
    height: 14,
    borderRadius: RADIUS.round,
    backgroundColor: colors.line,
  },
}));
