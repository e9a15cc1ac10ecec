import sharp, { type Sharp } from 'sharp';
import { ApiError, invalidField } from './http/api-error';

const MAX_MEGAPIXELS = 50;

// Uploads are never read twice, and never need a loader beyond these.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});

interface Upload {
  field: string;
  base64: string;
  maxBytes: number;
}

/** Decodes an upload and encodes it afresh, which leaves all of its metadata behind. */
export async function reencode(
  { field, base64, maxBytes }: Upload,
  shape: (image: Sharp) => Sharp,
): Promise<Buffer> {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > maxBytes) {
    throw new ApiError(
      'too_large',
      `The image is larger than ${maxBytes / 1024 ** 2} MB`,
    );
  }
  try {
    const image = sharp(bytes, { limitInputPixels: MAX_MEGAPIXELS * 1e6 });
    return await shape(
      image.autoOrient().flatten({ background: 'white' }),
    ).toBuffer();
  } catch {
    throw invalidField(
      field,
      `Must be a PNG, JPEG or WebP image of at most ${MAX_MEGAPIXELS} megapixels`,
    );
  }
}
