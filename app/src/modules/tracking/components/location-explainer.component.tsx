import { useState, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import {
  ConfirmSheet,
  ListCard,
  ListRow,
  showFailure,
} from '../../../shared/components';
import { useService } from '../../../shared/hooks';
import {
  selectCurrentTrip,
  type TripsState,
} from '../../trips/store/trips.selector';
import { Tracker } from '../services/tracker.service';
import { locationAccessSlice } from '../store/location-access.slice';

export function LocationExplainer({ onClose }: { onClose(): void }): ReactNode {
  const tracker = useService(Tracker);
  function ask(): void {
    onClose();
    tracker.askForLocation().catch(showFailure);
  }
  return (
    <ConfirmSheet
      title="Share your location on trips"
      text="Landau collects your location during a trip, even when the app is closed or not in use, and sends it to your dispatcher."
      confirm={{ label: 'Continue', onPress: ask }}
      cancelLabel="Not now"
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          label="Each stage gets a place, as proof that you were there"
        />
        <ListRow
          icon="time-outline"
          label="Only from en route to drop-off, never between trips"
        />
        <ListRow
          icon="navigate-outline"
          label="Allow it all the time, so it goes on while you navigate"
        />
      </ListCard>
    </ConfirmSheet>
  );
}

/** Opens by itself when a trip starts before the driver has ever been asked. */
export function FirstTripExplainer(): ReactNode {
  const access = useSelector(locationAccessSlice.selectSlice);
  const isTripRunning = useSelector(
    (state: TripsState) => selectCurrentTrip(state) !== undefined,
  );
  const [seen, setSeen] = useState(false);
  return (
    isTripRunning &&
    access?.grant === 'askable' &&
    !seen && <LocationExplainer onClose={() => setSeen(true)} />
  );
}
