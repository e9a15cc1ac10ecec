import type { Point } from '@landau/contract';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ListCard,
  ListRow,
  Sheet,
  Text,
} from '../../../shared/components';
import { useGuidance } from '../hooks/use-guidance.hook';

export function GuidanceActions({ target }: { target: Point }): ReactNode {
  const { apps, start } = useGuidance(target);
  const [choosing, setChoosing] = useState(false);
  const [usual] = apps;
  return (
    <>
      <Button
        large
        icon="navigate"
        label={usual ? `Start in ${usual.name}` : 'Start'}
        resting={!usual}
        onPress={() => usual && start(usual)}
      />
      {apps.length > 1 && (
        <Button
          look="link"
          label="Use another app"
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <Sheet title="Start guidance in" onClose={() => setChoosing(false)}>
          <Text color="muted">Your choice is kept for next time.</Text>
          <ListCard>
            {apps.map(app => (
              <ListRow
                key={app.id}
                icon="navigate-outline"
                label={app.name}
                onPress={() => {
                  setChoosing(false);
                  start(app);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
