/** The fallback shows while the font file is still on its way. */
export function fontFamily(name: string): string {
  return `${name}, system-ui, sans-serif`;
}
