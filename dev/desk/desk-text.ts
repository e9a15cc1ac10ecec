import { PEOPLE } from '../sample/people';

const chicagoTime = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/Chicago',
  weekday: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

export const when = (at: string): string => chicagoTime.format(new Date(at));

export const inWords = (name: string): string =>
  name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' ');

export const driverName = (driverId: string | null): string =>
  Object.values(PEOPLE).find(({ id }) => id === driverId)?.fullName ??
  (driverId ? 'Another driver' : 'Nobody');
