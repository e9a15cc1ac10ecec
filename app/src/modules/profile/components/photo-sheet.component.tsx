import type { ReactNode } from 'react';
import type { PhotoSource } from '../../../core/devices';
import { Button, ListCard, ListRow, Sheet } from '../../../shared/components';

interface Props {
  onChoose(source: PhotoSource): void;
  onClose(): void;
}

export function PhotoSheet({ onChoose, onClose }: Props): ReactNode {
  function choose(source: PhotoSource): void {
    onClose();
    onChoose(source);
  }
  return (
    <Sheet title="Profile photo" onClose={onClose}>
      <ListCard>
        <ListRow
          icon="camera-outline"
          label="Take a photo"
          onPress={() => choose('camera')}
        />
        <ListRow
          icon="images-outline"
          label="Choose from library"
          onPress={() => choose('library')}
        />
      </ListCard>
      <Button look="outline" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
