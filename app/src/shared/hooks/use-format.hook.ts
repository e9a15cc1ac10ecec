import { useEffect, useMemo, useState } from 'react';
import { createFormat, type Format } from '../format/format';
import { useShift } from './use-shift.hook';

/** Renders again on each tick of the clock, so that "Today" and "in 5 min" stay true. */
export function useFormat(tickMs = 60_000): Format {
  const { clock, locale, presence } = useShift().devices;
  const [tick, setTick] = useState(() => ({ nowMs: clock.now() }));

  useEffect(() => {
    const advance = (): void => setTick({ nowMs: clock.now() });
    const stops = [
      clock.after(tickMs - (tick.nowMs % tickMs), advance),
      presence.onChange(advance),
    ];
    return () => stops.forEach(stop => stop());
  }, [clock, presence, tick, tickMs]);

  return useMemo(() => createFormat(locale, tick.nowMs), [locale, tick]);
}
