import type { Endpoint, ReplyOf, RequestOf } from '@gym/core/api/endpoint';
import { Refusal, type RefusalCode } from '@gym/core/api/refusals';
import { type RequestParts, requestPath } from '@gym/core/api/requestPath';

import { useAccount } from '../../store/account';
import { createSignal } from '../../utils/signal';
import { readToken } from '../token/token';
import { serverUrl } from './address';
import { setOnline } from './connection';
import { Unreachable } from './errors';
import { fetchWithin } from './fetchWithin';
import { noteDateHeader } from './serverClock';

const TIMEOUT_MS = 12_000;

interface CallOptions {
  /** The call is made only while this person is the one signed in. */
  userId?: string;
  timeoutMs?: number;
}

const unauthenticated = createSignal<string | null>();
export const onUnauthenticated = unauthenticated.listen;
/** The server answered this token with a 401. */
export const reportUnauthenticated = unauthenticated.send;

async function tokenFor(
  endpoint: Endpoint,
  userId?: string
): Promise<string | null> {
  if (endpoint.access === 'public') return null;
  const token = await readToken().catch((cause: unknown) => {
    throw new Unreachable('The token cannot be read now', { cause });
  });
  if (userId && userId !== useAccount.getState().user?.id) {
    throw new Unreachable('That person is no longer signed in');
  }
  return token;
}

/** Throws on what is not our server's JSON, such as a proxy's error page. */
async function refusalIn(response: Response): Promise<Refusal> {
  const { code, message } = (await response.json()) as {
    code: RefusalCode;
    message: string;
  };
  return new Refusal(code, message);
}

async function exchange<T>(
  endpoint: Endpoint,
  input: RequestParts,
  { userId, timeoutMs = TIMEOUT_MS }: CallOptions,
  read: (response: Response) => Promise<T> | T
): Promise<T> {
  const token = await tokenFor(endpoint, userId);
  const hasBody = input.body !== undefined;
  const init: RequestInit = {
    method: endpoint.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(hasBody && { 'content-type': 'application/json' }),
    },
    body: hasBody ? JSON.stringify(input.body) : undefined,
  };

  const sentAt = Date.now();
  const url = serverUrl(requestPath(endpoint, input));
  const outcome = await fetchWithin<T | Refusal>(
    timeoutMs,
    url,
    init,
    (response) => {
      if (!response.ok) return refusalIn(response);
      noteDateHeader(response.headers.get('date'), sentAt);
      return read(response);
    }
  ).catch((cause: unknown) => {
    setOnline(false);
    throw new Unreachable('The server did not answer', { cause });
  });

  setOnline(true);
  if (!(outcome instanceof Refusal)) return outcome;
  if (outcome.code === 'unauthenticated' && endpoint.access !== 'public') {
    await reportUnauthenticated(token);
  }
  throw outcome;
}

/** Resolves with the checked reply, or throws `Refusal` or `Unreachable`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  options: CallOptions = {}
): Promise<ReplyOf<E>> {
  const json = await exchange<unknown>(
    endpoint,
    input,
    options,
    (response) => endpoint.reply && response.json()
  );
  return endpoint.reply?.parse(json) as ReplyOf<E>;
}

/** For replies that are files. */
export function callRaw<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
  options: CallOptions = {}
): Promise<Response> {
  return exchange(endpoint, input, options, (response) => response);
}
