import { useState, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { selectUnsentPositions } from '../../../core/health.slice';
import { selectQueue } from '../../../core/queue/queue.slice';
import {
  ConfirmSheet,
  ListCard,
  ListRow,
  Notice,
  showFailure,
} from '../../../shared/components';
import { counted } from '../../../shared/format/words';
import { useShift } from '../../../shared/hooks';
import { selectCurrentTrip } from '../../trips/store/trips.selector';

function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const shift = useShift();
  const entries = useSelector(selectQueue).length;
  const positions = useSelector(selectUnsentPositions);
  const running = useSelector(selectCurrentTrip);
  const unsent = [
    entries && counted(entries, 'entry', 'entries'),
    positions && counted(positions, 'GPS position'),
  ].filter(Boolean);
  return (
    <ConfirmSheet
      title="Sign out?"
      text="This phone will stop getting your trips, alerts and reminders."
      confirm={{
        label: 'Sign out',
        look: 'danger',
        onPress: () => shift.signOut().catch(showFailure),
      }}
      cancelLabel="Stay signed in"
      onClose={onClose}
    >
      {unsent.length > 0 && (
        <Notice
          icon="cloud-upload-outline"
          text={`Not uploaded yet: ${unsent.join(' and ')}. Your work stays on this phone, and is sent when you next sign in here.`}
        />
      )}
      {running && (
        <Notice
          icon="location-outline"
          text="A trip is still running. Dispatch will stop seeing the car."
        />
      )}
    </ConfirmSheet>
  );
}

export function SignOutRow(): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="log-out-outline"
          color="bad"
          label="Sign out"
          onPress={() => setAsking(true)}
        />
      </ListCard>
      {asking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
}
