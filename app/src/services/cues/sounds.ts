import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import { type Sound, SOUND_FILES } from './soundFiles';

const players = new Map<string, AudioPlayer>();

/** Loads the sounds ahead of the first cue, and lets the member's music go on. */
export async function prepareSounds(): Promise<void> {
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
  });
  for (const [name, file] of Object.entries(SOUND_FILES)) {
    if (players.has(name)) continue;
    // Otherwise iOS ends the audio session after each beep, and the video with it.
    const player = createAudioPlayer(file, { keepAudioSessionActive: true });
    players.set(name, player);
  }
}

export async function playSound(sound: Sound): Promise<void> {
  if (!players.has(sound)) await prepareSounds();
  const player = players.get(sound);
  await player?.seekTo(0);
  player?.play();
}
