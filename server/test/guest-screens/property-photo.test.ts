import sharp from 'sharp';
import {expect, it} from 'vitest';
import {PropertyPhoto} from '../../src/guest-screens/property-photo.entity';
import {createProperty, signInHost} from '../support/factories';
import {insertDevice} from '../support/row-factories';
import {useTestServer} from '../support/test-server';

const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
const ROTATE_90_DEGREES_CLOCKWISE = 6;

const server = useTestServer();

/** An image whose left half is black and whose right half is white. */
function createImage() {
  return sharp({
    create: {width: 100, height: 200, channels: 3, background: 'black'},
  }).extend({right: 100, background: 'white'});
}

async function createPropertyWithDevice() {
  const host = await signInHost(server);
  const property = await createProperty(server, host);
  const device = await insertDevice(server, property);
  const path = `/properties/${property.id}/photo`;
  return {
    uploadPhoto: async (bytes: Buffer, fieldName = 'photo') => {
      const body = new FormData();
      body.set(fieldName, new Blob([new Uint8Array(bytes)]), 'photo.jpg');
      return (await server.request('PUT', path, {token: host.token, body}))
        .body;
    },
    deletePhoto: () => server.request('DELETE', path, {token: host.token}),
    downloadPhoto: () =>
      server.request('GET', `/devices/${device.id}/photo`, {
        token: device.token,
      }),
  };
}

it.each(['jpeg', 'png', 'webp', 'avif'] as const)(
  'serves a %s upload to the TV as a 1920 × 1080 JPEG',
  async format => {
    const {uploadPhoto, downloadPhoto} = await createPropertyWithDevice();

    await uploadPhoto(await createImage().toFormat(format).toBuffer());

    const {bytes, headers} = await downloadPhoto();
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1920,
      height: 1080,
    });
  },
);

it('applies the rotation that the camera recorded', async () => {
  const {uploadPhoto, downloadPhoto} = await createPropertyWithDevice();

  await uploadPhoto(
    await createImage()
      .withMetadata({orientation: ROTATE_90_DEGREES_CLOCKWISE})
      .jpeg()
      .toBuffer(),
  );

  const {bytes} = await downloadPhoto();
  const [bottomLeftBrightness] = await sharp(bytes)
    .extract({left: 0, top: 1079, width: 1, height: 1})
    .raw()
    .toBuffer();
  expect(bottomLeftBrightness).toBeGreaterThan(240);
});

it('strips the metadata', async () => {
  const {uploadPhoto, downloadPhoto} = await createPropertyWithDevice();

  await uploadPhoto(
    await createImage()
      .withExif({IFD3: {GPSLatitude: '38/1 42/1 0/1'}})
      .jpeg()
      .toBuffer(),
  );

  expect(
    await sharp((await downloadPhoto()).bytes).metadata(),
  ).not.toHaveProperty('exif');
});

it('gives a replacement a new id', async () => {
  const {uploadPhoto} = await createPropertyWithDevice();
  const image = await createImage().jpeg().toBuffer();
  const firstScreen = await uploadPhoto(image);

  const secondScreen = await uploadPhoto(image);

  expect(secondScreen.photo.id).not.toBe(firstScreen.photo.id);
});

it('deletes the photo', async () => {
  const {uploadPhoto, deletePhoto, downloadPhoto} =
    await createPropertyWithDevice();
  await uploadPhoto(await createImage().jpeg().toBuffer());

  const {body} = await deletePhoto();

  expect(body.photo).toBeNull();
  expect((await downloadPhoto()).status).toBe(404);
});

it('accepts a file of exactly 15 MB', async () => {
  const {uploadPhoto} = await createPropertyWithDevice();

  const screen = await uploadPhoto(
    Buffer.concat([await createImage().jpeg().toBuffer()], MAX_PHOTO_BYTES),
  );

  expect(screen.photo.thumbnailDataUri).toMatch(/^data:image\/jpeg;base64,/);
});

it.each([
  [
    'a file over 15 MB',
    'payloadTooLarge',
    async () => Buffer.alloc(MAX_PHOTO_BYTES + 1),
  ],
  ['an empty file', 'photoUnreadable', async () => Buffer.alloc(0)],
  [
    'an SVG file',
    'photoUnreadable',
    async () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  [
    'a truncated JPEG',
    'photoUnreadable',
    async () => (await createImage().jpeg().toBuffer()).subarray(0, -100),
  ],
])(
  'refuses %s with %s and keeps the previous photo',
  async (_name, expectedCode, createUpload) => {
    const {uploadPhoto} = await createPropertyWithDevice();
    await uploadPhoto(await createImage().jpeg().toBuffer());
    const previousRows = await server.dataSource.manager.find(PropertyPhoto);

    const error = await uploadPhoto(await createUpload());

    expect(error.code).toBe(expectedCode);
    expect(await server.dataSource.manager.find(PropertyPhoto)).toEqual(
      previousRows,
    );
  },
);

it('names the expected field when the file is in another', async () => {
  const {uploadPhoto} = await createPropertyWithDevice();

  const error = await uploadPhoto(
    await createImage().jpeg().toBuffer(),
    'image',
  );

  expect(error.fields).toHaveProperty('photo');
});
