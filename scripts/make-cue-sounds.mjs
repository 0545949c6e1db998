// Writes the timer's sounds to app/assets/sounds. Run it after changing a tune.
import { mkdirSync, writeFileSync } from 'node:fs';

const RATE = 22_050;
const FOLDER = new URL('../app/assets/sounds/', import.meta.url);

// [hertz, seconds] per note. Work rises and rest falls, so that the two differ
// without a look, and all sit above the range where music is loudest.
const TUNES = {
  count: [[880, 0.12]],
  work: [
    [1319, 0.09],
    [1760, 0.36],
  ],
  rest: [
    [988, 0.16],
    [659, 0.34],
  ],
  done: [
    [1047, 0.11],
    [1319, 0.11],
    [1568, 0.11],
    [2093, 0.4],
  ],
};

function note([hertz, seconds]) {
  return Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    const angle = 2 * Math.PI * hertz * time;
    // A note that starts or stops at once clicks.
    const loudness = Math.min(1, time / 0.004, (1 - time / seconds) * 2);
    return loudness * (0.75 * Math.sin(angle) + 0.2 * Math.sin(2 * angle));
  });
}

function monoWav(samples) {
  const file = Buffer.alloc(44 + 2 * samples.length);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // format block size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(2 * RATE, 28); // bytes per second
  file.writeUInt16LE(2, 32); // bytes per sample
  file.writeUInt16LE(16, 34); // bits per sample
  file.write('data', 36);
  file.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * 32_767), 44 + 2 * index)
  );
  return file;
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, notes] of Object.entries(TUNES)) {
  writeFileSync(new URL(`${name}.wav`, FOLDER), monoWav(notes.flatMap(note)));
}
