import type { NotificationTarget } from '../../core/devices';
import type { Shift } from '../../core/shift';
import { alertsRead, selectToShow, selectUnread } from './store/alerts.slice';

export function screenFor({
  type,
}: Pick<NotificationTarget, 'type'>):
  'ReservationDetail' | 'FlightStatus' | 'TripDetail' {
  if (type === 'new_reservation') return 'ReservationDetail';
  return type === 'flight_changed' ? 'FlightStatus' : 'TripDetail';
}

/** Opening the screen that an alert leads to reads that alert, unless its banner is still to come. */
export function readAlertsLeadingTo(
  shift: Shift,
  screen: string,
  tripId: string | undefined,
): void {
  const toShow = shift.select(selectToShow);
  const read = shift
    .select(selectUnread)
    .filter(
      alert =>
        alert.tripId === tripId &&
        screenFor(alert) === screen &&
        !toShow.includes(alert),
    );
  if (read.length > 0) shift.dispatch(alertsRead(read.map(({ id }) => id)));
}
