import { PHOTO_SIZE_PX } from '@landau/contract';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import type { PhotoSource } from '../../../core/devices';
import { showToast } from '../../../shared/components';
import { useService, useShift } from '../../../shared/hooks';
import { selectUser } from '../../account/store/account.slice';
import { ProfilePhoto } from '../services/profile-photo.service';

const photoKey = (photoUrl: string | null) => ['photo', photoUrl];

/** The user's photo as base64, once there is one to show. */
export function usePhoto(): string | undefined {
  const photo = useService(ProfilePhoto);
  const { photoUrl } = useSelector(selectUser);
  return useQuery({
    queryKey: photoKey(photoUrl),
    queryFn: photoUrl ? () => photo.read(photoUrl) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  }).data;
}

export interface PhotoChange {
  pick(source: PhotoSource): void;
  /** Why the last pick gave no photo, unless the driver cancelled it. */
  obstacle: { source: PhotoSource; denied: boolean } | null;
  /** The picked photo, while it is on its way. */
  uploading: string | undefined;
  uploadError: Error | null;
  uploadAgain(): void;
}

export function usePhotoChange(): PhotoChange {
  const { photos } = useShift().devices;
  const photo = useService(ProfilePhoto);
  const queries = useQueryClient();

  const upload = useMutation({
    mutationFn: (jpegBase64: string) => photo.replace(jpegBase64),
    onSuccess({ photoUrl, jpegBase64 }) {
      queries.setQueryData(photoKey(photoUrl), jpegBase64);
      showToast({ text: 'Photo saved' });
    },
  });
  const picker = useMutation({
    mutationFn: (source: PhotoSource) =>
      photos.pickSquare(source, PHOTO_SIZE_PX),
    onSuccess(choice) {
      if (choice.outcome === 'picked') upload.mutate(choice.jpegBase64);
    },
  });

  const outcome = picker.isError ? 'unavailable' : picker.data?.outcome;
  const blocked = outcome === 'denied' || outcome === 'unavailable';
  return {
    pick: picker.mutate,
    obstacle:
      blocked && picker.variables
        ? { source: picker.variables, denied: outcome === 'denied' }
        : null,
    uploading: upload.isPending ? upload.variables : undefined,
    uploadError: upload.error,
    uploadAgain: () => upload.isError && upload.mutate(upload.variables),
  };
}
