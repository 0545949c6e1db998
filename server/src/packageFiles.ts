import { fileURLToPath } from 'node:url';

// This module runs from server/src as TypeScript, and from dist when bundled.
const root = new URL(
  import.meta.url.endsWith('.ts') ? '../../' : '../',
  import.meta.url
);

function packageFile(path: string): string {
  return fileURLToPath(new URL(path, root));
}

export const MIGRATIONS_DIR = packageFile('server/migrations');
export const DEMO_CLIPS_DIR = packageFile('server/clips');
export const WEB_APP_DIR = packageFile('dist/web');
