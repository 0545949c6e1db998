export function urlOf(
  path: string,
  { params = {}, query = {} }: { params?: object; query?: object }
) {
  const filled = path.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(params[name])
  );
  const search = new URLSearchParams(
    Object.entries(query).filter(([, value]) => value !== undefined)
  );
  return search.size > 0 ? `${filled}?${search}` : filled;
}
