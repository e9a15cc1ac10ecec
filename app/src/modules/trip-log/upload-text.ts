import { STAGE_NAMES, type ProblemKind } from '@landau/contract';
import type { QueueItem } from '../../core/queue/queue.slice';

export const PROBLEM_NAMES: Record<ProblemKind, string> = {
  no_show: 'Passenger did not show',
  running_late: 'Running late',
  vehicle_trouble: 'Vehicle trouble',
};

export function itemName(item: QueueItem): string {
  switch (item.kind) {
    case 'logStage':
      return item.body.signature
        ? 'Drop-off and signature'
        : STAGE_NAMES[item.body.stage];
    case 'saveExtras':
      return 'Extras';
    case 'reportProblem':
      return PROBLEM_NAMES[item.body.kind];
    case 'logMessage':
      return 'Text to the passenger';
  }
}
