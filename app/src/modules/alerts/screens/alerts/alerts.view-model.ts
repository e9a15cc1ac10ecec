import type { Alert } from '@landau/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { groupByDay } from '../../../../shared/format/day-groups';
import { useFormat, useShift, useStack } from '../../../../shared/hooks';
import { screenFor } from '../../alert-destination';
import {
  alertsRead,
  selectAlerts,
  selectUnread,
} from '../../store/alerts.slice';

export function useAlerts() {
  const shift = useShift();
  const format = useFormat();
  const { navigate } = useStack();
  const newestFirst = [...useSelector(selectAlerts)].reverse();
  const [newIds, setNewIds] = useState<string[]>([]);

  // Seeing the list reads them, but they keep their dot for as long as the driver looks.
  useFocusEffect(
    useCallback(() => {
      const ids = shift.select(selectUnread).map(({ id }) => id);
      setNewIds(known => [...known, ...ids]);
      shift.dispatch(alertsRead(ids));
    }, [shift, setNewIds]),
  );

  return {
    format,
    days: groupByDay(newestFirst, alert =>
      format.day(format.here(alert.createdAt)),
    ),
    isNew: (alert: Alert): boolean => !alert.read || newIds.includes(alert.id),
    open(alert: Alert): void {
      setNewIds(newIds.filter(id => id !== alert.id));
      navigate(screenFor(alert), { tripId: alert.tripId });
    },
  };
}
