import type { Reservation } from '@landau/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ChipProps } from '../../../../shared/components';
import { useShift } from '../../../../shared/hooks';
import { STATUS_CHIPS } from '../../../trips/trip-text';
import { alertsRepository } from '../../repositories/alerts.repository';

export const reservationChip = ({
  driverId,
  status,
}: Reservation): ChipProps =>
  driverId === null && status === 'offered'
    ? { label: 'Unassigned', tone: 'caution' }
    : STATUS_CHIPS[status];

export function useReservation(id: string): UseQueryResult<Reservation> {
  const { api } = useShift();
  return useQuery({
    queryKey: ['reservation', id],
    queryFn: () => alertsRepository(api).reservation(id),
  });
}
