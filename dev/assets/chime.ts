import { chime } from '../../app/src/config/chime';
import { writeAppFile } from './files';

const sampleRate = 16_000;
const amplitude = 0.6 * 2 ** 15;

/** The lead view's signal for the phones, as 16-bit mono WAV. A browser plays the tone itself. */
export async function writeChime(): Promise<void> {
  const samples = Int16Array.from({ length: chime.seconds * sampleRate }, (_, index) => {
    const time = index / sampleRate;
    return amplitude * Math.sin(2 * Math.PI * chime.hertz * time) * (1 - time / chime.seconds);
  });
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(2 * sampleRate, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  await writeAppFile('assets/chime.wav', Buffer.concat([header, Buffer.from(samples.buffer)]));
}
