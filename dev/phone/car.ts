import {
  dropoffPoint,
  metresBetween,
  nextTarget,
  pickupPoint,
  type Point,
} from '@landau/contract';
import { selectCurrentTrip } from '../../app/src/modules/trips/store/trips.selector';
import type { Runtime } from '../../app/src/runtime';
import { osrmRouter } from '../../server/src/modules/directions/osrm.adapter';
import type { StandInPhone } from './stand-in-phone';

const FIX_EVERY_S = 2;
const SPEED_MPS = 20;

function destinationOf(runtime: Runtime): Point | null {
  const phase = runtime.phase.get();
  const trip =
    phase.name === 'signed-in' && phase.shift.select(selectCurrentTrip);
  if (!trip) return null;
  return nextTarget(trip.status) === 'pickup'
    ? pickupPoint(trip)
    : dropoffPoint(trip);
}

/** Moves along the road ahead, using up the points that it passes. */
function advance(from: Point, ahead: Point[], metres: number): Point {
  const [next] = ahead;
  if (!next) return from;
  const gap = metresBetween(from, next);
  if (gap <= metres) return advance(ahead.shift() ?? next, ahead, metres - gap);
  const share = metres / gap;
  return {
    lat: from.lat + (next.lat - from.lat) * share,
    lng: from.lng + (next.lng - from.lng) * share,
  };
}

function bearing(from: Point, to: Point): number {
  const east = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return ((Math.atan2(east, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

/** The car that the phone rides in. While "driving" is on, it heads for the current trip's next target. */
export function driveCar(
  { gps, conditions }: StandInPhone,
  runtime: Runtime,
): void {
  const roads = osrmRouter('/roads');
  let plan = { to: '', ahead: [] as Point[] };

  setInterval(() => {
    const destination = conditions.get().driving
      ? destinationOf(runtime)
      : null;
    if (JSON.stringify(destination) !== plan.to) {
      const fresh = (plan = {
        to: JSON.stringify(destination),
        ahead: destination ? [destination] : [],
      });
      if (destination) {
        // Off the street map, it keeps to a straight line.
        roads.route([gps.car, destination]).then(
          drive => drive && (fresh.ahead = [...drive.path, destination]),
          () => undefined,
        );
      }
    }
    const moving = plan.ahead.length > 0;
    const { lat, lng } = advance(gps.car, plan.ahead, SPEED_MPS * FIX_EVERY_S);
    gps.car = {
      lat,
      lng,
      speedMps: moving ? SPEED_MPS : 0,
      heading: moving ? bearing(gps.car, { lat, lng }) : null,
    };
    gps.emit();
  }, FIX_EVERY_S * 1000);
}
