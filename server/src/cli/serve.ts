import { isIPv6 } from 'node:net';

import { smtpMailer } from '../accounts/mailer';
import { createContext } from '../context';
import { createLog } from '../log';
import { hasFfmpeg, INSTALL_FFMPEG } from '../media/ffmpeg';
import { OperatorError } from '../operatorError';
import { readSettings } from '../settings';
import { runServer } from './runServer';
import { openStorage } from './storage';

export async function serve(): Promise<void> {
  const settings = readSettings('serve', process.env);
  if (!settings.smtpUrl) {
    throw new OperatorError(
      'SMTP_URL: must be set, since people sign in with a code sent by mail'
    );
  }
  const log = createLog(settings.logLevel);
  // No reason to keep a studio from training: only new videos need it.
  if (!(await hasFfmpeg())) log.warn(INSTALL_FFMPEG);
  const mailer = smtpMailer(settings.smtpUrl, settings.mailFrom);
  const storage = await openStorage(settings, log);
  const ctx = createContext(storage, { settings, log, mailer });
  const port = await runServer(ctx, storage);
  const host = isIPv6(settings.host) ? `[${settings.host}]` : settings.host;
  console.log(`Gym Gamification is running at http://${host}:${port}/app/`);
}
