import type { Clock } from '../../../app/src/core/devices';

export const wallClock: Clock = {
  now: () => Date.now(),
  after: (ms, task) => clearTimeout.bind(null, setTimeout(task, ms)),
};
