import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { cleanUp } from './cleanup';

function readMail(raw: string) {
  const [head, ...parts] = raw.split('\r\n\r\n');
  const unescaped = parts
    .join('\n\n')
    .replaceAll('%', '%25')
    .replaceAll('=\r\n', '')
    .replace(/=([0-9A-F]{2})/g, '%$1');
  const body = decodeURIComponent(unescaped);
  return { head, body, code: /\b\d{6}\b/.exec(body)?.[0] };
}

/** A real SMTP server. It refuses every address at nowhere.example. */
export async function startMailServer(port = 0) {
  const inbox: (ReturnType<typeof readMail> & { to: string })[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(
        address.endsWith('@nowhere.example')
          ? new Error(`<${address}> is unknown`)
          : null
      ),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo[0].address;
      inbox.push({ to, ...readMail(await text(stream)) });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const bound = (smtp.server.address() as AddressInfo).port;
  const stop = () => new Promise<void>((resolve) => smtp.close(resolve));
  cleanUp(stop);
  return {
    url: `smtp://127.0.0.1:${bound}`,
    port: bound,
    inbox,
    codeFor: (email: string) => inbox.findLast(({ to }) => to === email)!.code!,
    stop,
  };
}
