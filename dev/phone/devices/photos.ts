import type { Photos } from '../../../app/src/core/devices';

const chooseFile = (): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

/** The browser's file dialog stands in for both camera and library, and crops to the centre. */
export const filePhotos: Photos = {
  async pickSquare(_source, sizePx) {
    const file = await chooseFile();
    if (!file) return { outcome: 'cancelled' };
    const image = await createImageBitmap(file);
    const side = Math.min(image.width, image.height);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: sizePx,
      height: sizePx,
    });
    canvas
      .getContext('2d')
      ?.drawImage(
        image,
        (image.width - side) / 2,
        (image.height - side) / 2,
        side,
        side,
        0,
        0,
        sizePx,
        sizePx,
      );
    return {
      outcome: 'picked',
      jpegBase64: canvas.toDataURL('image/jpeg').replace(/^.*,/, ''),
    };
  },
};
