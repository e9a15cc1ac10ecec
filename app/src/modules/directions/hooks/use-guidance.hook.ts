import type { Point } from '@landau/contract';
import { useQuery } from '@tanstack/react-query';
import { showToast } from '../../../shared/components';
import { useService } from '../../../shared/hooks';
import type { MapApp } from '../map-apps';
import { Guidance } from '../services/guidance.service';

export function useGuidance(target: Point): {
  apps: MapApp[];
  start(app: MapApp): void;
} {
  const guidance = useService(Guidance);
  const { data: apps = [], refetch } = useQuery({
    queryKey: ['map-apps'],
    queryFn: () => guidance.apps(),
  });

  async function start(app: MapApp): Promise<void> {
    if (!(await guidance.start(app, target)))
      showToast({
        text: `${app.name} did not open. Check that it is installed`,
        failed: true,
      });
    await refetch();
  }

  return { apps, start: app => void start(app) };
}
