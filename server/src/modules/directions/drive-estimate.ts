import { metresBetween, type Point } from '@landau/contract';
import type { Drive } from './router.interface';

const ROAD_DETOUR = 1.3;
// Each leg starts and ends in town, and what lies between is open road.
const TOWN_M = 10_000;
const TOWN_MPS = 30 / 3.6;
const OPEN_ROAD_MPS = 80 / 3.6;

export function estimateDrive(waypoints: Point[]): Drive {
  const drive = { distanceM: 0, durationS: 0, path: waypoints };
  waypoints.forEach((to, index) => {
    const legM = metresBetween(waypoints[index - 1] ?? to, to) * ROAD_DETOUR;
    const townM = Math.min(legM, TOWN_M);
    drive.distanceM += legM;
    drive.durationS += townM / TOWN_MPS + (legM - townM) / OPEN_ROAD_MPS;
  });
  return drive;
}
