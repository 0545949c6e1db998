import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { scratchFolder } from '../support/cleanup';
import { fileForm, openStudio } from './support/client';
import { newInstallation } from './support/command';

// The server gets a mount namespace of its own, with a disk that can shrink.
const ISOLATED = ['--user', '--map-root-user', '--mount'];
const canIsolate = spawnSync('unshare', [...ISOLATED, 'true']).status === 0;

async function shortClip() {
  const file = join(await scratchFolder(), 'clip.mp4');
  const source = ['-f', 'lavfi', '-i', 'testsrc=duration=1:size=160x120'];
  execFileSync('ffmpeg', ['-v', 'error', ...source, file]);
  return readFile(file);
}

test.runIf(canIsolate)(
  'a disk that fills during an upload refuses it, keeps nothing, and recovers',
  async () => {
    const site = await newInstallation('PostgreSQL');
    const folder = join(site.env.DATA_DIR, 'videos');
    await mkdir(folder, { recursive: true });
    const mountThenRun = 'mount -t tmpfs -o size=3g disk "$0" && exec "$@"';
    const { child } = await site.serve([
      ...['unshare', ...ISOLATED],
      ...['sh', '-c', mountThenRun, folder],
    ]);
    const inside = (...command: string[]) =>
      execFileSync(
        'nsenter',
        [
          '-t',
          `${child.pid}`,
          '-U',
          '-m',
          '--preserve-credentials',
          ...command,
        ],
        { encoding: 'utf8' }
      );
    const resize = (size) =>
      inside('mount', '-o', `remount,size=${size}`, folder);
    const files = () => inside('find', folder, '-type', 'f');

    const { admin, id, url } = await openStudio(site);
    const route = `/videos?studioId=${id}`;
    const upload = request(site.url + route, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${admin.token}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
    });
    upload.write(
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n'
    );
    upload.write(Buffer.alloc(100_000));
    await expect.poll(files, { timeout: 20_000 }).not.toBe('');
    resize('1m');
    upload.write(Buffer.alloc(5_000_000));
    upload.end('\r\n--edge--\r\n');

    const [reply] = await once(upload, 'response');
    expect(await json(reply)).toMatchObject({ code: 'disk_full' });
    expect(files()).toBe('');
    await admin.ok('GET', `${url}/home`);

    const clip = await shortClip();
    expect(await admin.call('POST', route, fileForm(clip))).toMatchObject({
      body: { code: 'disk_full' },
    });
    resize('3g');
    const { videoKey } = await admin.ok('POST', route, fileForm(clip));
    await expect
      .poll(() => admin.call('GET', `/videos/${videoKey}`), { timeout: 60_000 })
      .toMatchObject({ status: 200 });
  }
);
