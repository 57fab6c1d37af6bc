import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { encodeImage } from './encodeImage';

const square = (side: number) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'teal' } });

test('large images are decoded one at a time, and a small one does not wait for them', async () => {
  const large = await square(2100).jpeg({ progressive: true }).toBuffer();
  const small = await square(8).jpeg().toBuffer();
  const { toBuffer } = sharp.prototype;
  let release = () => {};
  const decode = vi.spyOn(sharp.prototype, 'toBuffer').mockImplementationOnce(async function (
    this: unknown,
    options,
  ) {
    await new Promise<void>((resolve) => (release = resolve));
    return toBuffer.call(this, options);
  });
  onTestFinished(() => decode.mockRestore());

  const all = Promise.all([large, large, large].map(encodeImage));
  await vi.waitFor(() => expect(decode).toHaveBeenCalled(), 30_000);
  await encodeImage(small);
  // The first large one, and the small one with its thumbnail.
  expect(decode).toHaveBeenCalledTimes(3);
  release();
  expect((await all).map(({ width }) => width)).toEqual([2048, 2048, 2048]);
});

test('a progressive image that would take over 300 MB is refused by its header', async () => {
  const file = await square(8).toColourspace('cmyk').jpeg({ progressive: true }).toBuffer();
  const frame = file.indexOf(Buffer.from([0xff, 0xc2]));
  file.writeUInt16BE(7000, frame + 5);
  file.writeUInt16BE(7000, frame + 7);
  await expect(encodeImage(file)).rejects.toThrow('limit of 37 megapixels');
});
