export function Background(): null {
  return null;
}
