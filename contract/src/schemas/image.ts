import * as z from 'zod';

export const PHOTO_SIZE_PX = 512;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_SIGNATURE_BYTES = 1024 * 1024;

/** The JSON body that carries this many bytes as base64, with room for the rest. */
export const bodyBytesFor = (imageBytes: number): number =>
  Math.ceil((imageBytes * 4) / 3) + 4096;

/** Base64, with or without line breaks or a `data:` prefix. */
export const imageBase64 = z
  .string({ error: 'Must be an image in base64' })
  .overwrite(value => value.replace(/^data:[^,]{0,100},|\s/g, ''))
  .refine(
    value => value !== '' && !/[^A-Za-z0-9+/=]/.test(value),
    'Must be an image in base64',
  );
