import { Asset } from 'expo-asset';

import { type Sound, SOUND_FILES } from './soundFiles';

// Web Audio, because a phone's browser stops other music for an <audio> element.
let context: AudioContext | undefined;
const buffers = new Map<string, AudioBuffer>();

export async function prepareSounds(): Promise<void> {
  const audio = (context ??= new AudioContext());
  // It stays pending until the page has been touched.
  void audio.resume();
  const missing = Object.entries(SOUND_FILES).filter(
    ([name]) => !buffers.has(name)
  );
  await Promise.all(
    missing.map(async ([name, file]) => {
      const reply = await fetch(Asset.fromModule(file).uri);
      buffers.set(name, await audio.decodeAudioData(await reply.arrayBuffer()));
    })
  );
}

export async function playSound(sound: Sound): Promise<void> {
  const buffer = buffers.get(sound);
  // A suspended context would save the cues up and play them all at once.
  if (context?.state !== 'running' || !buffer) return prepareSounds();
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
}
