/** On a phone, all code is in the one bundle. */
export function loadSharedCode(): Promise<void> {
  return Promise.resolve();
}
