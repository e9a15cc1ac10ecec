export const TRIP_STATUSES = [
  'offered',
  'accepted',
  'declined',
  'en_route',
  'on_location',
  'passenger_on_board',
  'completed',
  'cancelled',
] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const STAGES = [
  'en_route',
  'on_location',
  'passenger_on_board',
  'dropped_off',
] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_NAMES: Record<Stage, string> = {
  en_route: 'En route',
  on_location: 'On location',
  passenger_on_board: 'Passenger on board',
  dropped_off: 'Dropped off',
};

export const TRIP_TABS = ['offered', 'upcoming', 'past'] as const;
export type TripTab = (typeof TRIP_TABS)[number];

const RUNNING: readonly TripStatus[] = [
  'en_route',
  'on_location',
  'passenger_on_board',
];

export const TAB_STATUSES: Record<TripTab, readonly TripStatus[]> = {
  offered: ['offered'],
  upcoming: ['accepted', ...RUNNING],
  past: ['completed', 'cancelled'],
};

export const isRunning = (status: TripStatus): boolean =>
  RUNNING.includes(status);

export const isUpcoming = (status: TripStatus): boolean =>
  TAB_STATUSES.upcoming.includes(status);

export const isFinished = (status: TripStatus): boolean =>
  TAB_STATUSES.past.includes(status);

/** Accepted, with the passenger still to be collected. */
export const awaitsPassenger = (status: TripStatus): boolean =>
  isUpcoming(status) && status !== 'passenger_on_board';

/** The only stage that a trip in this status can log. */
export const nextStage = (status: TripStatus): Stage | null =>
  STAGES[TAB_STATUSES.upcoming.indexOf(status)] ?? null;

export const statusAfter = (stage: Stage): TripStatus =>
  stage === 'dropped_off' ? 'completed' : stage;

export type OfferAnswer = 'accepted' | 'declined';

/** What the assigned driver's answer means for a trip in this status. */
export function judgeAnswer(
  status: TripStatus,
  answer: OfferAnswer,
): 'fresh' | 'repeat' | 'stale' {
  if (status === 'offered') return 'fresh';
  const wasAccepted = isUpcoming(status) || status === 'completed';
  const repeats = answer === 'accepted' ? wasAccepted : status === 'declined';
  return repeats ? 'repeat' : 'stale';
}

const EXTRAS_OPEN_MS = 24 * 3_600_000;

export function extrasAreOpen(
  trip: { status: TripStatus; finishedAt: string | null },
  nowMs: number,
): boolean {
  if (trip.finishedAt === null) return isUpcoming(trip.status);
  return nowMs - Date.parse(trip.finishedAt) <= EXTRAS_OPEN_MS;
}
