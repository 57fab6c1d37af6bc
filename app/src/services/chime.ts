import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

let player: AudioPlayer | undefined;

export async function prepareChime(): Promise<void> {
  // Only once, since Android resets its sound routing whenever the mode is set.
  if (player) return;
  // The class's music often plays from this same phone, whose ringer is off.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  player ??= createAudioPlayer(require('../../assets/chime.wav'));
}

export async function playChime(): Promise<void> {
  await prepareChime();
  await player?.seekTo(0);
  player?.play();
}
