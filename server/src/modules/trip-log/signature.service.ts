import { MAX_SIGNATURE_BYTES, type SignatureInput } from '@landau/contract';
import sharp from 'sharp';
import type { DataSource } from 'typeorm';
import { invalidField, notFound } from '../../core/http/api-error';
import { reencode } from '../../core/images';
import type { SignatureEntity } from './trip-log.entity';

const FIELD = 'signature.imageBase64';
const MAX_SIDE_PX = 1600;
const PALEST_INK = 230;

export type CheckedSignature = Omit<SignatureEntity, 'entryId'>;

export async function checkSignature({
  imageBase64,
  ...signer
}: SignatureInput): Promise<CheckedSignature> {
  const image = await reencode(
    { field: FIELD, base64: imageBase64, maxBytes: MAX_SIGNATURE_BYTES },
    drawing =>
      drawing
        .resize(MAX_SIDE_PX, MAX_SIDE_PX, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .png(),
  );
  const shades = await sharp(image).greyscale().raw().toBuffer();
  if (!shades.some(shade => shade <= PALEST_INK))
    throw invalidField(FIELD, 'The signature is blank');
  return { ...signer, image };
}

/** With a driver's id, only a signature that they took on a trip that is still theirs. */
export async function readSignatureImage(
  db: DataSource,
  id: string,
  companyId: string,
  driverId: string | null = null,
): Promise<Buffer> {
  const [found] = await db.query<{ image: Buffer }[]>(
    `SELECT s.image FROM signatures s
     JOIN log_entries e ON e.id = s."entryId" JOIN trips t ON t.id = e."tripId"
     WHERE s.id = $1 AND t."companyId" = $2
       AND ($3::uuid IS NULL OR (e."driverId" = $3 AND t."driverId" = $3))`,
    [id, companyId, driverId],
  );
  if (!found) throw notFound('Signature');
  return found.image;
}
