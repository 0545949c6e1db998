import { execFile } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { getVideo } from '@gym/core/media/api';
import { expect } from 'vitest';

import { videoFolder } from '../../src/media/files';
import { scratchFolder } from './cleanup';
import type { Member, TestServer } from './server';

async function run(program: string, args: string[]) {
  const options = { encoding: 'buffer' } as const;
  return (await promisify(execFile)(program, ['-v', 'error', ...args], options))
    .stdout;
}

async function asFile(bytes: Buffer) {
  const file = join(await scratchFolder(), 'video');
  await writeFile(file, bytes);
  return file;
}

/** Runs ffmpeg on `args` (split at spaces), after `from` as its first input. */
export async function makeClip(name: string, args: string, from?: Buffer) {
  const file = join(await scratchFolder(), name);
  const input = from ? ['-i', await asFile(from)] : [];
  await run('ffmpeg', [...input, ...args.split(' '), file]);
  return readFile(file);
}

export async function describeClip(bytes: Buffer) {
  const args = ['-show_format', '-show_streams', '-of', 'json'];
  const json = await run('ffprobe', [...args, await asFile(bytes)]);
  const { streams, format } = JSON.parse(json.toString());
  return { video: streams[0], audio: streams[1], format };
}

/** The first frame as shown, shrunk to four [r, g, b] in reading order. */
export async function corners(bytes: Buffer) {
  const args =
    '-frames:v 1 -vf scale=2:2:flags=neighbor+full_chroma_int -pix_fmt rgb24 -f rawvideo';
  const pixels = await makeClip('frame', args, bytes);
  return [0, 3, 6, 9].map((at) => [...pixels.subarray(at, at + 3)]);
}

export function formWith(bytes: Uint8Array, name = 'clip.mp4', field = 'file') {
  const form = new FormData();
  form.set(field, new Blob([bytes], { type: 'video/mp4' }), name);
  return form;
}

export function videosOn(server: TestServer) {
  async function post(who: Member, request: RequestInit) {
    const url = `${await server.listen()}/videos?studioId=${who.studioId}`;
    const reply = await fetch(url, {
      ...request,
      method: 'POST',
      headers: { ...request.headers, authorization: `Bearer ${who.token}` },
    });
    const body = (await reply.json()) as Record<string, string>;
    return {
      status: reply.status,
      code: body.code,
      message: body.message,
      key: body.videoKey!,
    };
  }

  /** "ready", or the refusal's code. */
  async function stateOf(who: Member, key: string) {
    return (
      (await server.call(who, 'GET', `/videos/${key}`)).body.code ?? 'ready'
    );
  }

  const reaches = (who: Member, key: string, state: string) =>
    expect.poll(() => stateOf(who, key), { timeout: 50_000 }).toBe(state);

  return {
    post,
    stateOf,
    reaches,
    upload: (who: Member, bytes: Uint8Array, name?: string) =>
      post(who, { body: formWith(bytes, name) }),

    /** Waits for the conversion, then downloads the video as a player would. */
    async watch(who: Member, key: string) {
      await reaches(who, key, 'ready');
      const { url } = await server.api(who, getVideo, { params: { key } });
      return (await server.app.inject({ url })).rawPayload;
    },

    async files() {
      const folder = videoFolder(server.ctx.settings);
      const names = await readdir(folder, { recursive: true });
      return names.filter((name) => name !== 'drafts').sort();
    },
  };
}
