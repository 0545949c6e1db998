import type { Endpoint } from './endpoint';

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export function requestPath(endpoint: Endpoint, input: RequestParts): string {
  const params = input.params as Record<string, string>;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? '')
  );
  const search = Object.entries(input.query ?? {})
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  return search ? `${path}?${search}` : path;
}
