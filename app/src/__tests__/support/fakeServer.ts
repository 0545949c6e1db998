import type { Endpoint, ReplyOf } from '@gym/core/api/endpoint';
import { Refusal, REFUSAL_STATUS } from '@gym/core/api/refusals';

interface Request {
  path: string;
  query: Record<string, string>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  token: string | undefined;
}

let routes: { endpoint: Endpoint; reply: unknown }[] = [];

/** A call that nothing answers fails as if there were no network. */
export function answer<E extends Endpoint>(
  endpoint: E,
  reply: ReplyOf<E> | ((request: Request) => ReplyOf<E> | Promise<ReplyOf<E>>)
) {
  routes.unshift({ endpoint, reply });
}

function respond(status: number, json: unknown) {
  return {
    status,
    ok: status < 300,
    headers: new Map(),
    json: async () => JSON.parse(JSON.stringify(json)),
  };
}

async function fakeFetch(
  address: string,
  { method = 'GET', body, headers }: RequestInit = {}
) {
  const url = new URL(address);
  const route = routes.find(
    ({ endpoint }) =>
      endpoint.method === method &&
      new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`).test(
        url.pathname
      )
  );
  if (!route) throw new TypeError('Network request failed');
  if (typeof route.reply !== 'function') return respond(200, route.reply);
  try {
    return respond(
      200,
      await route.reply({
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        body: body && JSON.parse(body as string),
        token: (headers as Record<string, string>)?.authorization?.replace(
          'Bearer ',
          ''
        ),
      })
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return respond(REFUSAL_STATUS[error.code], {
      code: error.code,
      message: error.message,
    });
  }
}

export function resetFakeServer() {
  routes = [];
  globalThis.fetch = jest.fn(fakeFetch) as never;
}
