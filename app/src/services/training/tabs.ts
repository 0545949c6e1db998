/** A phone runs one copy of the app, so there is nobody to take turns with. */
export function withTabLock<Result>(
  _name: string,
  task: () => Promise<Result>
): Promise<Result> {
  return task();
}

export function tellOtherTabs(): void {}

export function onOtherTabChange(_listener: () => void): () => void {
  return () => {};
}
