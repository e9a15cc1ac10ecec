import type { Alert } from '@landau/contract';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';
import { useShift } from '../../../shared/hooks';
import {
  alertShown,
  alertsSummarised,
  selectToShow,
} from '../store/alerts.slice';

const SHOWN_FOR_MS = 6000;
const SHOWN_IN_A_LINE_FOR_MS = 2500;
const MOST_IN_A_LINE = 3;

export interface Banner {
  alert: Alert;
  /** Alerts that the banner only counts. */
  others: Alert[];
}

function nextBanner(waiting: Alert[]): Banner | null {
  const [first] = waiting;
  if (!first) return null;
  if (waiting.length <= MOST_IN_A_LINE) return { alert: first, others: [] };
  const alert = waiting.find(({ tone }) => tone === 'bad') ?? first;
  return { alert, others: waiting.filter(other => other !== alert) };
}

/** Shows waiting alerts one after another, or a crowd of them as its worst news and a count. */
export function useAlertBanner(): { banner: Banner | null; dismiss(): void } {
  const shift = useShift();
  const { clock, presence } = shift.devices;
  const inFront = useSyncExternalStore(presence.onChange, presence.isInFront);
  const waiting = useSelector(selectToShow);
  const [banner, setBanner] = useState<Banner | null>(null);
  const hasLine = waiting.length > 0;

  if (!banner && hasLine && inFront) setBanner(nextBanner(waiting));

  useEffect(() => {
    if (!banner) return;
    shift.dispatch(alertShown(banner.alert.id));
    shift.dispatch(alertsSummarised(banner.others.map(({ id }) => id)));
    AccessibilityInfo.announceForAccessibility(banner.alert.title);
  }, [banner, shift]);

  useEffect(() => {
    if (banner)
      return clock.after(hasLine ? SHOWN_IN_A_LINE_FOR_MS : SHOWN_FOR_MS, () =>
        setBanner(null),
      );
  }, [banner, clock, hasLine]);

  return { banner, dismiss: () => setBanner(null) };
}
