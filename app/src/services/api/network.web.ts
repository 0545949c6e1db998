interface WithConnection {
  connection?: { type?: string; saveData?: boolean };
}

export function watchNetwork(
  listener: (network: { connected: boolean; unmetered: boolean }) => void
): void {
  const report = (): void => {
    const { connection } = navigator as WithConnection;
    listener({
      connected: navigator.onLine,
      unmetered: connection?.type !== 'cellular' && !connection?.saveData,
    });
  };
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
}
