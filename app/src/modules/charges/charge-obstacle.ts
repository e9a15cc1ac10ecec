import type { Charges } from '@landau/contract';
import type { IconName } from '../../shared/components';
import type { Tone } from '../../shared/theme';
import type { TripView } from '../trips/store/trip-view';

export interface ChargeObstacle {
  text: string;
  tone: Tone;
  icon: IconName;
}

const obstacle = (
  tone: Tone,
  icon: IconName,
  text: string,
): ChargeObstacle => ({ tone, icon, text });

/** Why the card cannot be charged right now, or null when it can. */
export function chargeObstacle(
  trip: TripView,
  charges: Charges,
  offline: boolean,
): ChargeObstacle | null {
  const unsentExtras = trip.extras?.unsent;
  if (charges.balanceMinor === 0 && !unsentExtras) {
    return charges.pendingMinor > 0
      ? obstacle(
          'caution',
          'time-outline',
          'Nothing more to charge while this payment is pending',
        )
      : obstacle('good', 'checkmark-circle', 'Nothing is due on this trip');
  }
  if (!charges.paymentsSetUp)
    return obstacle(
      'neutral',
      'card-outline',
      'Card payments are not set up for your company. Ask dispatch how to take payment',
    );
  if (charges.cardLast4 === null)
    return obstacle(
      'neutral',
      'card-outline',
      'No card on file for this trip. Ask dispatch how to take payment',
    );
  if (trip.acceptedAt === null)
    return obstacle(
      'neutral',
      'card-outline',
      'Only a trip that you accepted can be charged',
    );
  if (offline)
    return obstacle(
      'caution',
      'cloud-offline-outline',
      'Charging the card needs a connection',
    );
  if (unsentExtras?.refusal)
    return obstacle(
      'bad',
      'alert-circle-outline',
      'Your extras were refused. Correct or discard them before you charge',
    );
  if (unsentExtras)
    return obstacle(
      'info',
      'cloud-upload-outline',
      'You can charge once your tolls and parking have uploaded',
    );
  return null;
}
