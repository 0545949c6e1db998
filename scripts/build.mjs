// Builds dist/: the command, and the web app unless it is up to date.
import './install.mjs';

import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { ROOT, run } from './run.mjs';

const DIST = join(ROOT, 'dist');
const WEB = join(DIST, 'web');
const STAMP = join(WEB, '.built-from');

const WEB_SOURCES = ['app', 'core/src', 'scripts', 'package-lock.json'];
const NOT_SOURCE =
  /^(\..*|node_modules|__tests__|dist|ios|android|.*\.tsbuildinfo)$/;

function filesUnder(path, skipped) {
  if (!fs.statSync(path).isDirectory()) return [path];
  return fs
    .readdirSync(path)
    .filter((name) => !skipped?.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), skipped));
}

function webFingerprint() {
  const hash = createHash('sha256');
  for (const source of WEB_SOURCES) {
    for (const file of filesUnder(join(ROOT, source), NOT_SOURCE)) {
      hash.update(file.slice(ROOT.length)).update(fs.readFileSync(file));
    }
  }
  for (const [name, value] of Object.entries(process.env).sort()) {
    if (name.startsWith('EXPO_PUBLIC_')) hash.update(`${name}=${value}`);
  }
  return hash.digest('hex');
}

/** Browsers accept brotli only over HTTPS and on localhost. */
function precompress(file) {
  const content = fs.readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  fs.writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
  fs.writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
}

function buildWebApp() {
  const fingerprint = webFingerprint();
  if (fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8') === fingerprint) {
    return;
  }
  console.error('Building the web app. This takes a minute or two.');
  fs.rmSync(WEB, { recursive: true, force: true });
  run(process.execPath, ['scripts/build-web.mjs'], {
    stdio: ['inherit', process.stderr, 'inherit'],
  });
  filesUnder(WEB)
    .filter((file) => /\.(js|css|html|json|svg|ttf|wav)$/.test(file))
    .forEach(precompress);
  fs.writeFileSync(STAMP, fingerprint);
}

async function buildCommand() {
  // Not at the top: on a fresh clone it has only just been installed.
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(
    fs.readFileSync(join(ROOT, 'package.json'))
  );
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: 'server/src/cli/main.ts' },
    outdir: DIST,
    bundle: true,
    // Keeps the embedded database out of a process that uses PostgreSQL.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    metafile: true,
  });
  const stray = Object.keys(metafile.inputs).find((input) =>
    input.includes('node_modules/')
  );
  if (stray) throw new Error(`${stray} is not among the root's dependencies`);

  for (const name of fs.readdirSync(DIST)) {
    const isStale = name.endsWith('.js') && !metafile.outputs[`dist/${name}`];
    if (isStale) fs.rmSync(join(DIST, name));
  }
}

await buildCommand();
if (!process.argv.includes('--server-only')) buildWebApp();
