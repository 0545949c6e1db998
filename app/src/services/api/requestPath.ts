import type { Endpoint } from '@gym/core/api/endpoint';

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
  const search = new URLSearchParams(
    Object.entries(input.query ?? {})
      .filter(([, value]) => value != null)
      .map(([name, value]) => [name, String(value)])
  ).toString();
  return search ? `${path}?${search}` : path;
}
