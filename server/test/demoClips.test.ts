import {
  STARTER_MOVEMENT_KEYS,
  starterMovement,
} from '@gym/core/builder/starters/starters';
import { expect, test } from 'vitest';

import { attachDemoClips } from '../src/demo/clips';
import { addToLibrary, searchLibrary } from '../src/library/movements';
import { startTestServer } from './support/server';
import { videosOn } from './support/videos';

test('every starter movement gets a small clip of its own', async () => {
  const server = await startTestServer();
  const { id, member } = await server.newStudio();
  await addToLibrary(
    server.db,
    id,
    STARTER_MOVEMENT_KEYS.map((key) => starterMovement(key, 'de'))
  );
  await attachDemoClips(server.ctx, id);

  const clips = new Set<string>();
  for (const { videoKey } of (await searchLibrary(server.db, id, {}))
    .movements) {
    const mp4 = await videosOn(server).watch(member, videoKey!);
    expect(mp4.toString('latin1', 4, 8)).toBe('ftyp');
    expect(mp4.length).toBeLessThan(100_000);
    clips.add(mp4.toString('base64'));
  }
  expect(clips.size).toBe(STARTER_MOVEMENT_KEYS.length);
});
