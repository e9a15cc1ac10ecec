import { Platform } from 'react-native';
import CropPicker, {
  type PickerErrorCode,
} from 'react-native-image-crop-picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { PhotoChoice, Photos, PhotoSource } from '../../core/devices';

// Enough to zoom into, without handing the cropper a 48-megapixel original.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  assetRepresentationMode: 'compatible',
};

async function pick(source: PhotoSource): Promise<ImagePickerResponse> {
  if (source === 'library') return launchImageLibrary(PICKER_OPTIONS);
  if (Platform.OS === 'ios') {
    // After a refusal the picker would open a black viewfinder, and report nothing.
    const access = await request(PERMISSIONS.IOS.CAMERA);
    if (access === 'unavailable') return { errorCode: 'camera_unavailable' };
    if (access !== 'granted') return { errorCode: 'permission' };
  }
  return launchCamera({ ...PICKER_OPTIONS, cameraType: 'front' });
}

async function crop(path: string, sizePx: number): Promise<PhotoChoice> {
  const { data } = await CropPicker.openCropper({
    path,
    mediaType: 'photo',
    width: sizePx,
    height: sizePx,
    forceJpg: true,
    includeBase64: true,
    compressImageQuality: 0.85,
    cropperToolbarTitle: 'Crop your photo',
  });
  return data
    ? { outcome: 'picked', jpegBase64: data }
    : { outcome: 'unavailable' };
}

function fromCropError({ code }: { code?: PickerErrorCode }): PhotoChoice {
  if (code === 'E_PICKER_CANCELLED') return { outcome: 'cancelled' };
  if (code === 'E_NO_LIBRARY_PERMISSION') return { outcome: 'denied' };
  return { outcome: 'unavailable' };
}

export const photos: Photos = {
  async pickSquare(source, sizePx) {
    const { didCancel, errorCode, assets } = await pick(source);
    if (didCancel) return { outcome: 'cancelled' };
    if (errorCode === 'permission') return { outcome: 'denied' };
    const uri = assets?.[0]?.uri;
    if (!uri) return { outcome: 'unavailable' };
    return crop(uri, sizePx).catch(fromCropError);
  },
};
