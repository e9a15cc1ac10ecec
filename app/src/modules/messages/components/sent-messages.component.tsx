import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  ListCard,
  Row,
  SectionLabel,
  Text,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import { SPACE } from '../../../shared/theme';
import { UploadChip } from '../../trips/components/upload-chip.component';
import type { TripView } from '../../trips/store/trip-view';
import { tripTime } from '../../trips/trip-text';

const SHOWN_AT_FIRST = 3;

/** Newest first. A link cannot tell whether the driver went on to send, so none reads "Sent". */
export function SentMessages({ trip }: { trip: TripView }): ReactNode {
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const { messages } = trip;
  if (messages.length === 0) return null;
  const shown = messages.slice(showsAll ? 0 : -SHOWN_AT_FIRST).reverse();
  return (
    <>
      <SectionLabel>Earlier messages</SectionLabel>
      <ListCard>
        {shown.map(({ id, body, sentAt, unsent }) => (
          <Column key={id} gap="xs" style={styles.message}>
            <Text selectable>{body}</Text>
            <Text type="secondary" color="muted">
              {dotted(
                'Opened in Messages',
                format.moment(tripTime(trip, sentAt)),
              )}
            </Text>
            {unsent && (
              <Row>
                <UploadChip unsent={unsent} />
              </Row>
            )}
          </Column>
        ))}
        {shown.length < messages.length && (
          <Button
            look="link"
            label={`Show all ${messages.length}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACE.md },
});
