// Draws the demo's exercise clips into server/clips: all of them, or those named
// as arguments. It needs ffmpeg. Run it after changing a movement.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';

import { ballsOf } from './clips/body.mjs';
import { FLOOR } from './clips/floor.mjs';
import { HEIGHT, painterFor, WIDTH } from './clips/painter.mjs';
import { jointsOf } from './clips/skeleton.mjs';
import { STANDING } from './clips/standing.mjs';

const MOVEMENTS = { ...STANDING, ...FLOOR };
const FOLDER = fileURLToPath(new URL('../server/clips/', import.meta.url));
const FPS = 24;
/** Players stumble at the loop's seam, so quick movements are repeated. */
const SHORTEST_SEC = 2;

function* framesOf(movement) {
  const { seconds, poseAt } = movement;
  const paint = painterFor(movement);
  const count = Math.round(seconds * FPS);
  for (let i = 0; i < count * Math.ceil(SHORTEST_SEC / seconds); i++) {
    yield paint(ballsOf(jointsOf(poseAt(((i % count) / count) * seconds))));
  }
}

async function encode(frames, file) {
  const args = [
    `-v error -y -f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${HEIGHT} -r ${FPS} -i -`,
    // Painted at twice the size, for smooth edges.
    '-vf scale=iw/2:ih/2:flags=area:out_color_matrix=bt709,format=yuv420p',
    '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
    '-c:v libx264 -preset slower -tune animation -crf 25 -level 3.1',
    '-movflags +faststart -fflags +bitexact',
  ].flatMap((part) => part.split(' '));
  const ffmpeg = spawn('ffmpeg', [...args, file], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[status]] = await Promise.all([
    once(ffmpeg, 'exit'),
    pipeline(frames, ffmpeg.stdin),
  ]);
  if (status !== 0) throw new Error(`ffmpeg could not write ${file}`);
}

mkdirSync(FOLDER, { recursive: true });
const named = process.argv.slice(2);
for (const key of named.length > 0 ? named : Object.keys(MOVEMENTS)) {
  await encode(framesOf(MOVEMENTS[key]), `${FOLDER}${key}.mp4`);
}
