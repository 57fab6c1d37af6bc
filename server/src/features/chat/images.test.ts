import { limits } from '@inhopp/contract/limits';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { makeChain } from '../../../test/chain';
import { changeMember, say } from '../../../test/chat';
import { useServer } from '../../../test/server';
import { sql } from '../../platform/database/sql';
import { eraseMessagesOf } from './erase';
import { dropUnpostedImages } from './images';

const server = useServer();

const canvas = (width = 30, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const small = await canvas().png().toBuffer();

function form(bytes: Buffer | string) {
  const body = new FormData();
  body.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return body;
}

const statusOf = async (member, { id }) => (await member.send('GET', `/uploads/${id}`)).status;

test('a photo is turned upright and shrunk, and its GPS data is gone', async () => {
  const { admin } = await makeChain(server);
  const photo = await canvas(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 19/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const { id, ...size } = await admin.post('/uploads', form(photo));

  expect(size).toEqual({ width: 1536, height: 2048 });
  for (const [variant, height] of Object.entries({ full: 2048, thumbnail: 640 })) {
    const served = await sharp(await admin.get(`/uploads/${id}?size=${variant}`)).metadata();
    expect(served).toMatchObject({ format: 'jpeg', height });
    expect(served.exif).toBeUndefined();
  }
});

test.each(['png', 'webp'] as const)('a %s image is served as JPEG', async (format) => {
  const { admin } = await makeChain(server);
  const { id } = await admin.post('/uploads', form(await canvas().toFormat(format).toBuffer()));
  const served = await sharp(await admin.get(`/uploads/${id}`)).metadata();
  expect(served).toMatchObject({ format: 'jpeg', width: 30, height: 20 });
});

test('what is too large, or is no such image, is refused by name', async () => {
  const { admin } = await makeChain(server);
  const jpeg = await canvas(800, 800).jpeg().toBuffer();
  const refused: [string, Buffer | string][] = [
    ['not_an_image', ''],
    ['not_an_image', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['not_an_image', await canvas().gif().toBuffer()],
    ['not_an_image', jpeg.subarray(0, jpeg.length / 2)],
    ['too_many_pixels', await canvas(10_000, 5_001).jpeg().toBuffer()],
    ['too_large', Buffer.alloc(limits.imageBytes + 1)],
  ];
  for (const [code, file] of refused) {
    expect(await admin.refusal('POST', '/uploads', form(file))).toMatchObject({ code });
  }
});

test("an image is its owner's until posted, and then its channel's", async () => {
  const { admin, addMember, gym, otherGym } = await makeChain(server);
  const maja = await addMember('Maja');
  const omar = await addMember('Omar', { gymIds: [otherGym.id] });
  const image = await admin.post('/uploads', form(small));
  const socket = await admin.socket();
  expect(await statusOf(maja, image)).toBe(404);
  const borrowed = await say(await maja.socket(), gym.id, { imageId: image.id });
  expect(borrowed).toMatchObject({ code: 'image_gone' });

  const posted = await say(socket, gym.id, { imageId: image.id });

  expect(posted).toMatchObject({ position: 1, imageSize: { width: 30, height: 20 } });
  expect(await statusOf(maja, image)).toBe(200);
  expect(await statusOf(omar, image)).toBe(404);
  expect(await statusOf(server.client(), image)).toBe(401);
  expect(await say(socket, gym.id, { id: posted.id, imageId: image.id })).toEqual(posted);
  expect(await say(socket, otherGym.id, { imageId: image.id })).toMatchObject({
    code: 'image_gone',
  });
  await changeMember(server, maja.id, { gymIds: [otherGym.id] });
  expect(await statusOf(maja, image)).toBe(404);
});

test('an image goes with its message, with its owner, or after a day unposted', async () => {
  const { id: chainId, admin, gym } = await makeChain(server);
  const socket = await admin.socket();
  const upload = async () => (await admin.post('/uploads', form(small))).id;
  const stored = async () =>
    new Set(await server.db.column(sql`select id from images where owner_id = ${admin.id}`));
  const deleted = await say(socket, gym.id, { imageId: await upload() });
  const kept = await say(socket, gym.id, { imageId: await upload() });
  await upload();
  await server.db.run(sql`update images set created_at = now() - interval '25 hours'`);
  const recentId = await upload();

  await admin.delete(`/messages/${deleted.id}`);
  await dropUnpostedImages(server);
  expect(await stored()).toEqual(new Set([kept.imageId, recentId]));

  await server.db.transaction((tx) => eraseMessagesOf(tx, chainId, admin.id));
  expect(await stored()).toEqual(new Set());
});
