import { passengerLabel, type Stage } from '@landau/contract';
import type { ReactNode } from 'react';
import {
  Button,
  ConfirmSheet,
  type ButtonProps,
} from '../../../shared/components';
import type { TripView } from '../../trips/store/trip-view';
import { useNextStage } from '../hooks/use-next-stage.hook';

const ACTIONS: Record<Stage, Pick<ButtonProps, 'label' | 'icon'>> = {
  en_route: { label: "I'm en route" },
  on_location: { label: "I'm on location" },
  passenger_on_board: { label: 'Passenger on board' },
  dropped_off: { label: 'Drop off and sign', icon: 'create-outline' },
};

export function StageButton({
  trip,
  ...button
}: { trip: TripView } & Pick<
  ButtonProps,
  'look' | 'large' | 'style'
>): ReactNode {
  const { stage, resting, tap, stillRunning, startAnyway, keepWaiting } =
    useNextStage(trip);
  if (!stage) return null;
  return (
    <>
      <Button {...ACTIONS[stage]} {...button} resting={resting} onPress={tap} />
      {stillRunning && (
        <ConfirmSheet
          title="Start a second trip?"
          text={`Your trip for ${passengerLabel(stillRunning)} is still running. From now on your location goes to this one.`}
          confirm={{ label: 'Start this trip', resting, onPress: startAnyway }}
          onClose={keepWaiting}
        />
      )}
    </>
  );
}
