import { STAGE_NAMES, STAGES, type Stage } from '@landau/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  Column,
  Row,
  Text,
  TimelineStep,
} from '../../../shared/components';
import { dotted } from '../../../shared/format/words';
import { useFormat } from '../../../shared/hooks';
import { TONES } from '../../../shared/theme';
import {
  UploadChip,
  uploadState,
} from '../../trips/components/upload-chip.component';
import type { EntryView, TripView } from '../../trips/store/trip-view';
import { entryFor } from '../../trips/store/trips.selector';
import { tripTime } from '../../trips/trip-text';

const degrees = (value: number): string => value.toFixed(4).replace('-', '−');

function placeText({ lat, lng, accuracyM }: EntryView): string {
  if (lat === null || lng === null) return 'No position';
  return dotted(
    `${degrees(lat)}, ${degrees(lng)}`,
    accuracyM === null ? 'last known' : `±${Math.round(accuracyM)} m`,
  );
}

function signatureText({ signature, status }: TripView): string | null {
  if (!signature)
    return status === 'cancelled' ? null : "Needs the passenger's signature";
  return signature.signedBy === 'driver'
    ? dotted(`Signed by the driver, ${signature.signerName}`, signature.reason)
    : `Signed by ${signature.signerName}`;
}

function StageStep({
  trip,
  stage,
}: {
  trip: TripView;
  stage: Stage;
}): ReactNode {
  const format = useFormat();
  const entry = entryFor(trip, stage);
  const state = entry && uploadState(entry.unsent);
  const isLast = stage === 'dropped_off';
  const details = [
    entry && dotted(placeText(entry), !entry.unsent && 'uploaded'),
    isLast && signatureText(trip),
  ];
  return (
    <TimelineStep
      icon={state?.icon ?? 'ellipse-outline'}
      color={state ? TONES[state.tone].text : 'muted'}
      isLast={isLast}
    >
      <Row spread>
        <Text type="strong" style={styles.name}>
          {STAGE_NAMES[stage]}
        </Text>
        {entry && (
          <Text type="strong">
            {format.time(tripTime(trip, entry.recordedAt))}
          </Text>
        )}
      </Row>
      <Column gap="xs">
        {details.map(
          detail =>
            detail && (
              <Text key={detail} type="secondary" color="muted">
                {detail}
              </Text>
            ),
        )}
        {entry && (entry.lowAccuracy || entry.unsent) && (
          <Row wrap gap="xs">
            {entry.lowAccuracy && <Chip label="Low accuracy" tone="caution" />}
            {entry.unsent && <UploadChip unsent={entry.unsent} />}
          </Row>
        )}
      </Column>
    </TimelineStep>
  );
}

export function StageTimeline({ trip }: { trip: TripView }): ReactNode {
  return (
    <Card style={styles.steps}>
      {STAGES.map(stage => (
        <StageStep key={stage} trip={trip} stage={stage} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 0 },
  name: { flexGrow: 1, flexBasis: 120 },
});
