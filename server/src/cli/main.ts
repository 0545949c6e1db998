#!/usr/bin/env node
import { version } from '../../../package.json';
import { OperatorError } from '../operatorError';
import { demo } from './demo';
import { appointAdmin, backup, restore } from './operator';
import { serve } from './serve';

const USAGE = `Usage: gym-gamification <command>

  demo [--lan]                Try it with a sample studio; --lan lets a phone in
  serve                       Run it for real studios; needs SMTP_URL
  backup FILE                 Save all data and videos, also while serving
  restore FILE                Fill an empty database from a backup
  grant-admin EMAIL [STUDIO]  Make someone an admin; STUDIO is a code or an id

Settings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL,
SMTP_URL, MAIL_FROM, PUBLIC_URL, TRUST_PROXY, RATE_LIMIT_PER_MIN,
VIDEO_QUOTA_GB, PRIVACY_URL, OIDC_PROVIDERS, LOG_LEVEL.`;

async function run(words: string[]): Promise<void> {
  const [command, first, second] = words;
  const count = words.length - 1;
  const isLan = count === 1 && first === '--lan';
  if (words.some((word) => /^(--help|-h)$/.test(word))) console.log(USAGE);
  else if (command === '--version') console.log(version);
  else if (command === 'demo' && (count === 0 || isLan)) await demo(isLan);
  else if (command === 'serve' && count === 0) await serve();
  else if (command === 'backup' && first && count === 1) await backup(first);
  else if (command === 'restore' && first && count === 1) await restore(first);
  else if (command === 'grant-admin' && first && count <= 2) {
    await appointAdmin(first, second);
  } else throw new OperatorError(USAGE);
}

// All that is written holds personal data.
process.umask(0o077);
try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
