import type { ReactNode } from 'react';
import { isFinalRefusal } from '../../../core/api/api-failure';
import { Notice, showFailure } from '../../../shared/components';
import { failureText } from '../../../shared/format/failure-text';
import { useShift } from '../../../shared/hooks';
import type { PhotoChange } from '../hooks/use-photo.hook';

const DENIED = {
  camera:
    'Landau is not allowed to use the camera. Allow it in Settings to take your photo.',
  library:
    'Landau is not allowed to see your photos. Allow it in Settings to choose one.',
};

const UNAVAILABLE = {
  camera: 'The camera is not available. Choose a photo from the library.',
  library: 'That picture could not be used. Choose another.',
};

export function PhotoNotice({
  obstacle,
  uploadError,
  uploadAgain,
}: PhotoChange): ReactNode {
  const { permissions } = useShift().devices;
  if (obstacle?.denied) {
    return (
      <Notice
        text={DENIED[obstacle.source]}
        action="Open Settings"
        onPress={() => permissions.openSettings('app').catch(showFailure)}
      />
    );
  }
  if (obstacle) return <Notice text={UNAVAILABLE[obstacle.source]} />;
  if (isFinalRefusal(uploadError)) return <Notice text={UNAVAILABLE.library} />;
  return (
    uploadError && (
      <Notice
        tone="bad"
        text={`Photo not saved. ${failureText(uploadError)}`}
        action="Send it again"
        onPress={uploadAgain}
      />
    )
  );
}
