export function fontFamily(name: string): string {
  return name;
}
