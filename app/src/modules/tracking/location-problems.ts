import type { LocationAccess, SettingsPage } from '../../core/devices';

export interface LocationProblem {
  text: string;
  /** Where it is mended. Null while the system's own prompt can still do it. */
  page: SettingsPage | null;
}

const GRANT_PROBLEMS: Record<LocationAccess['grant'], LocationProblem | null> =
  {
    always: null,
    askable: {
      text: 'Dispatch cannot see the car until you allow location.',
      page: null,
    },
    denied: {
      text: 'Location is not allowed. Stages are logged without a place, and dispatch cannot see the car.',
      page: 'app',
    },
    foreground: {
      text: 'Background location is off, so dispatch loses the car when you leave Landau. Allow location all the time.',
      page: 'app',
    },
  };

export const mayLocate = ({ grant }: LocationAccess): boolean =>
  grant === 'always' || grant === 'foreground';

export function locationProblems(access: LocationAccess): LocationProblem[] {
  if (!access.servicesOn) {
    return [
      {
        text: 'Location is switched off on this phone, so dispatch cannot see the car.',
        page: 'location',
      },
    ];
  }
  const problems = [GRANT_PROBLEMS[access.grant] ?? []].flat();
  if (mayLocate(access) && !access.precise) {
    problems.push({
      text: 'Landau only gets your approximate location. Turn on precise location.',
      page: 'app',
    });
  }
  if (mayLocate(access) && access.batteryRestricted) {
    problems.push({
      text: 'Battery optimisation may stop tracking. Set Landau to unrestricted.',
      page: 'battery',
    });
  }
  return problems;
}
