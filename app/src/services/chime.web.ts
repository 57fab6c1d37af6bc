import { chime } from '@/config/chime';
import { timing } from '@/config/timing';

// Unlike an audio element, Web Audio does not take the sound from another app's music.
let context: AudioContext | undefined;

/** Call it from a press: only then does a browser allow sound. */
export function prepareChime(): Promise<void> {
  context ??= new AudioContext();
  return context.resume();
}

export async function playChime(): Promise<void> {
  // After a reload the browser may hold this until the next press, when a chime would mislead.
  const askedAt = Date.now();
  await prepareChime();
  if (!context || Date.now() - askedAt > timing.blockChange) return;
  const end = context.currentTime + chime.seconds;
  const tone = new OscillatorNode(context, { frequency: chime.hertz });
  const volume = new GainNode(context);
  volume.gain.setValueAtTime(0.6, context.currentTime).linearRampToValueAtTime(0, end);
  tone.connect(volume).connect(context.destination);
  tone.start();
  tone.stop(end);
}
