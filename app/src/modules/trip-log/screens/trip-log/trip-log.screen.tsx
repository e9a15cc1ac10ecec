import { extrasAreOpen, nextStage } from '@landau/contract';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../../core/screens';
import {
  Card,
  Column,
  Notice,
  Row,
  Screen,
  SectionLabel,
  Text,
} from '../../../../shared/components';
import { dotted } from '../../../../shared/format/words';
import { useFormat } from '../../../../shared/hooks';
import { UploadChip } from '../../../trips/components/upload-chip.component';
import { WithTrip } from '../../../trips/components/with-trip.component';
import type { TripView } from '../../../trips/store/trip-view';
import { tripTime } from '../../../trips/trip-text';
import {
  ClosedExtrasCard,
  ExtrasCard,
} from '../../components/extras-card.component';
import { StageButton } from '../../components/stage-button.component';
import { StageTimeline } from '../../components/stage-timeline.component';
import { UploadNotices } from '../../components/upload-notices.component';
import { PROBLEM_NAMES } from '../../upload-text';
import { styles } from './trip-log.style';

function TripLog({ trip }: { trip: TripView }): ReactNode {
  const format = useFormat();
  return (
    <Screen
      title="Trip Log"
      actions={nextStage(trip.status) && <StageButton large trip={trip} />}
    >
      <UploadNotices />
      <StageTimeline trip={trip} />
      <Row spread style={styles.extrasHeading}>
        <SectionLabel>Extras</SectionLabel>
        {trip.extras && <UploadChip unsent={trip.extras.unsent} />}
      </Row>
      {extrasAreOpen(trip, format.nowMs) ? (
        <ExtrasCard trip={trip} />
      ) : (
        <>
          {trip.extras && <ClosedExtrasCard extras={trip.extras} />}
          <Notice
            tone="neutral"
            icon="lock-closed-outline"
            text="Extras can be changed from accepting a trip until 24 hours after it ends."
          />
        </>
      )}
      {trip.problems.length > 0 && (
        <SectionLabel>Problems reported</SectionLabel>
      )}
      {trip.problems.map(({ id, kind, reportedAt, note, unsent }) => (
        <Card key={id}>
          <Column>
            <Row spread>
              <Text type="strong">{PROBLEM_NAMES[kind]}</Text>
              <UploadChip unsent={unsent} />
            </Row>
            <Text type="secondary" color="muted">
              {dotted(format.time(tripTime(trip, reportedAt)), note)}
            </Text>
          </Column>
        </Card>
      ))}
    </Screen>
  );
}

export function TripLogScreen({ route }: ScreenProps<'TripLog'>): ReactNode {
  return (
    <WithTrip tripId={route.params.tripId}>
      {trip => <TripLog trip={trip} />}
    </WithTrip>
  );
}
