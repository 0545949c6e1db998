/** Library entries match by name, whatever the case and the outer spaces. */
export function movementKey(name: string): string {
  return name.normalize('NFC').trim().toLowerCase();
}
