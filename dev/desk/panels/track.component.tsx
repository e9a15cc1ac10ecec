import { dropoffPoint, type VehiclePosition } from '@landau/contract';
import { platformRoutes, type TripRecord } from '@landau/contract/platform';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ApiCaller } from '../../api-caller';
import { RouteMap } from '../../phone/devices/route-map.component';

export function Track({
  trip,
  platform,
}: {
  trip: TripRecord;
  platform: ApiCaller;
}): ReactNode {
  async function readFrom(cursor?: string): Promise<VehiclePosition[]> {
    const { items, nextCursor } = await platform(platformRoutes.listPositions, {
      params: { id: trip.id },
      query: { cursor },
    });
    return nextCursor ? [...items, ...(await readFrom(nextCursor))] : items;
  }
  const { data: track = [] } = useQuery({
    queryKey: ['track', trip.id],
    queryFn: () => readFrom(),
    refetchInterval: 2000,
  });
  return (
    <>
      <h3>Track · {track.length} positions</h3>
      {track.length > 0 && (
        <div className="track">
          <RouteMap
            car={track.at(-1) ?? null}
            target={dropoffPoint(trip)}
            path={track}
          />
        </div>
      )}
    </>
  );
}
