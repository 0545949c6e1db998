export function LiveNowCard(): null {
  return null;
}
