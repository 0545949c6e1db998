import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { LIMITS } from '@gym/core/api/limits';
import { Refusal } from '@gym/core/api/refusals';
import * as z from 'zod';

const PROBE_MS = 30_000;
/** A camera's ten minutes are rarely exact. */
const LONGEST_SEC = LIMITS.videoSec + 1;
const HDR_CURVES = ['arib-std-b67', 'smpte2084'];

export const INSTALL_FFMPEG =
  'Videos need ffmpeg. Install it on the server, for example with "apt install ffmpeg" or "brew install ffmpeg".';

async function run(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  signal = AbortSignal.timeout(PROBE_MS)
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    program,
    ['-loglevel', 'fatal', ...args],
    // It reads strangers' files, so it is not given the server's passwords.
    { signal, killSignal: 'SIGKILL', env: { PATH: process.env.PATH } }
  );
  return stdout;
}

export async function hasFfmpeg(): Promise<boolean> {
  const checks = await Promise.allSettled([
    run('ffmpeg', ['-version']),
    run('ffprobe', ['-version']),
  ]);
  return checks.every(({ status }) => status === 'fulfilled');
}

/**
 * Playlists and the like can name other files and hosts, so only containers
 * that stand alone are read: MP4 and MOV, WebM and MKV, AVI.
 */
function input(file: string): string[] {
  return [
    ['-protocol_whitelist', 'file'],
    ['-format_whitelist', 'mov,matroska,avi'],
    ['-max_pixels', String(8192 * 4352)],
    ['-i', `file:${file}`],
  ].flat();
}

const probed = z.object({
  // A browser's own recording does not state its length.
  format: z.object({ duration: z.coerce.number().default(0) }),
  streams: z.tuple([
    z.object({
      width: z.int().positive(),
      color_transfer: z.string().default(''),
      // A photo in a video's container has one frame.
      nb_frames: z.coerce.number().min(2).optional(),
    }),
  ]),
});

/** Judges a file by its content alone. Refuses what is no video, or too long. */
export async function inspectVideo(file: string): Promise<{ hdr: boolean }> {
  const entries = 'format=duration:stream=width,color_transfer,nb_frames';
  const { format, streams } = await run(
    'ffprobe',
    [
      // The capital letter leaves out cover pictures.
      ['-select_streams', 'V:0'],
      ['-show_entries', entries, '-of', 'json'],
      input(file),
    ].flat()
  )
    .then((json) => probed.parse(JSON.parse(json)))
    .catch(() => {
      throw new Refusal(
        'invalid_input',
        'not an MP4, MOV, WebM, MKV or AVI video'
      );
    });
  if (format.duration > LONGEST_SEC) {
    throw new Refusal('too_large', `longer than ${LIMITS.videoSec} seconds`);
  }
  return { hdr: HDR_CURVES.includes(streams[0].color_transfer) };
}

// Within 1280 x 720 either way up, never enlarged, in even, square pixels.
const SHRINK = 'min(1,min(720/min(iw*sar,ih),1280/max(iw*sar,ih)))';
const even = (side: string): string => `'2*round(${side}*${SHRINK}/2)'`;
const FIT = `scale=w=${even('iw*sar')}:h=${even('ih')}:out_range=tv,setsar=1`;

// Without it, a phone's HDR looks grey on an ordinary screen.
const TONE_MAP = [
  'zscale=t=linear:npl=203',
  'format=gbrpf32le',
  'zscale=p=bt709',
  'tonemap=mobius:desat=0',
  'zscale=t=bt709:m=bt709:r=tv',
];

async function filtersFor(source: string): Promise<string> {
  const { hdr } = await inspectVideo(source);
  // Homebrew's ffmpeg, for one, is built without zscale.
  const mapped = hdr && (await run('ffmpeg', ['-filters'])).includes('zscale');
  return [FIT, ...(mapped ? TONE_MAP : []), 'format=yuv420p'].join(',');
}

/** Writes H.264 that plays everywhere: upright, with fast start, no metadata. */
export async function convertVideo(
  source: string,
  target: string,
  signal: AbortSignal
): Promise<void> {
  await run(
    'ffmpeg',
    [
      ['-nostdin', '-filter_threads', '1', '-threads', '2'],
      input(source),
      ['-map', '0:V:0', '-map', '0:a:0?', '-t', String(LONGEST_SEC + 1)],
      ['-map_metadata', '-1', '-map_chapters', '-1'],
      ['-vf', await filtersFor(source), '-fpsmax', '30', '-threads', '2'],
      ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '24'],
      ['-maxrate', '2500k', '-bufsize', '5000k'],
      ['-c:a', 'aac', '-b:a', '96k', '-ac', '2', '-ar', '48000'],
      ['-movflags', '+faststart', '-f', 'mp4', `file:${target}`],
    ].flat(),
    signal
  );
  // ffmpeg also succeeds without a picture, or on a file that hid its length.
  await inspectVideo(target);
}
