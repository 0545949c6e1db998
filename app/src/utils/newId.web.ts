/** A version 4 UUID. Plain HTTP on a LAN has no `crypto.randomUUID`. */
export function newId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(
    /[xy]/g,
    (slot, at: number) => {
      const nibble = (bytes[at] ?? 0) % 16;
      return (slot === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
    }
  );
}
