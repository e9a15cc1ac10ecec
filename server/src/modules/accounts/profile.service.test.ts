import { MAX_PHOTO_BYTES, routes } from '@landau/contract';
import sharp from 'sharp';
import { apiCaller } from '../../../../dev/api-caller';
import {
  createFleet,
  type Driver,
  type Fleet,
} from '../../../../test/support/fleet';
import { useBackend } from '../../../../test/support/test-backend';

const backend = useBackend();
let fleet: Fleet;
let driver: Driver;

beforeEach(async () => {
  fleet = await createFleet(backend);
  driver = await fleet.addDriver();
});

const update = (body: object) => driver.call(routes.updateMe, { body });
const picture = () =>
  sharp({
    create: { width: 900, height: 600, channels: 3, background: 'teal' },
  });

async function upload(image: Buffer) {
  const { photoUrl } = await driver.call(routes.savePhoto, {
    body: { imageBase64: image.toString('base64') },
  });
  return { params: { id: photoUrl!.split('/').at(-1)! } };
}

test('an edit changes only the fields that it names', async () => {
  await update({ fullName: ' Dan Okafor ', licenceNo: '5821904' });
  expect(await update({ notifyTripOffers: false })).toMatchObject({
    fullName: 'Dan Okafor',
    licenceNo: '5821904',
    notifyTripOffers: false,
    notifyFlightUpdates: true,
  });
  expect((await update({ licenceNo: ' ' })).licenceNo).toBeNull();
});

test("a repeated write by the platform keeps the driver's edits", async () => {
  await update({ fullName: 'Dan Okafor', phone: '+44 20 7946 0958' });
  expect(await driver.change({ phone: '312 555 0177' })).toMatchObject({
    fullName: 'Dan Okafor',
    phone: '312 555 0177',
  });
});

test('users cannot change their own role, permissions or company', async () => {
  const before = await driver.call(routes.getMe, {});
  const { companyId } = await createFleet(backend);
  for (const change of [
    { role: 'manager' },
    { canViewCharges: true },
    { active: false },
    { companyId },
  ])
    await expect(update({ fullName: 'Dan', ...change })).rejects.toMatchObject({
      status: 400,
    });
  await expect(update({ notifyNewReservations: true })).rejects.toMatchObject({
    status: 403,
  });
  expect(await driver.call(routes.getMe, {})).toEqual(before);
});

test('only a new email needs the current password', async () => {
  const email = `new-${driver.email}`;
  await update({ email: driver.email.toUpperCase() });
  for (const currentPassword of [undefined, 'not-the-password']) {
    await expect(update({ email, currentPassword })).rejects.toMatchObject({
      status: 400,
      fields: { currentPassword: expect.any(String) },
    });
  }
  expect(
    await update({ email, currentPassword: driver.password }),
  ).toMatchObject({ email });
});

test('a photo is stored as a 512 px JPEG without its location', async () => {
  const tagged = await picture()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(tagged).metadata()).exif).toBeDefined();

  const served = await driver.call(routes.getPhoto, await upload(tagged));
  const { format, width, height, exif } = await sharp(
    Buffer.from(served),
  ).metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 512, 512, undefined]);
});

test('a photo is served to its owner alone, until it is replaced', async () => {
  const image = await picture().png().toBuffer();
  const photo = await upload(image);
  const manager = await fleet.addDriver({ role: 'manager' });
  await expect(manager.call(routes.getPhoto, photo)).rejects.toMatchObject({
    status: 404,
  });
  await expect(
    apiCaller(backend.url)(routes.getPhoto, photo),
  ).rejects.toMatchObject({ status: 401 });
  await upload(image);
  await expect(driver.call(routes.getPhoto, photo)).rejects.toMatchObject({
    status: 404,
  });
});

test('what is no image, or is over 5 MB, is refused and the old photo stays', async () => {
  const image = await picture().jpeg().toBuffer();
  const photo = await upload(image);
  for (const bytes of [
    Buffer.from('not an image'),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    image.subarray(0, image.length / 2),
  ]) {
    await expect(upload(bytes)).rejects.toMatchObject({
      fields: { imageBase64: expect.any(String) },
    });
  }
  await expect(
    upload(Buffer.concat([image], MAX_PHOTO_BYTES + 1)),
  ).rejects.toMatchObject({ status: 413 });
  expect((await driver.call(routes.getPhoto, photo)).length).toBeGreaterThan(0);
});
