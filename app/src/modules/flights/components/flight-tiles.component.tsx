import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Text } from '../../../shared/components';
import { SPACE } from '../../../shared/theme';

const LONGEST_LARGE_VALUE = 4;

/** Short facts to be read at arm's length, by their labels. */
export function FlightTiles({
  facts,
}: {
  facts: Record<string, string | null>;
}): ReactNode {
  return (
    <Row wrap style={styles.tiles}>
      {Object.entries(facts).map(([label, value]) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value ?? 'not known'}`}
          style={styles.tile}
        >
          <Text type="secondary" color="muted">
            {label}
          </Text>
          <Text
            type={
              value && value.length > LONGEST_LARGE_VALUE ? 'heading' : 'title'
            }
            color={value ? 'ink' : 'muted'}
            centered
          >
            {value ?? '–'}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
  },
});
