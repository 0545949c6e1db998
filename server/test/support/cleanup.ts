import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeEach } from 'vitest';

type Step = () => unknown;

const ofFile: Step[] = [];
let current = ofFile;

async function unwind(steps: Step[]) {
  for (const step of steps.splice(0).reverse()) await step();
}

beforeEach(({ onTestFinished }) => {
  current = [];
  onTestFinished(async () => {
    const ofTest = current;
    current = ofFile;
    await unwind(ofTest);
  });
});

afterAll(() => unwind(ofFile));

/** Runs after the current test or, outside of one, after the file. */
export function cleanUp(step: Step) {
  current.push(step);
}

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'gym-test-'));
  cleanUp(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}
