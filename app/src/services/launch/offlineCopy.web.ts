import { showToast } from '../../components/ui/toast';
import { t } from '../../i18n/translate';
import { onForeground } from '../foreground';

function takeOver(release: ServiceWorker): void {
  release.postMessage({ type: 'SKIP_WAITING' });
}

/**
 * Keeps the web app on the device. A new release takes over at the next start,
 * or when the person says so: never by itself in the middle of a workout.
 */
export async function keepOfflineCopy(): Promise<void> {
  // Absent on plain HTTP, except on localhost.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const registration = await workers?.register('/app/sw.js');
  if (!workers || !registration) return;

  let hasCopy = !!workers.controller;
  workers.addEventListener('controllerchange', () => {
    if (hasCopy) window.location.reload();
    hasCopy = true;
  });
  if (registration.waiting && hasCopy) takeOver(registration.waiting);

  const offerWhenReady = (): void => {
    const release = registration.installing;
    release?.addEventListener('statechange', () => {
      if (release.state !== 'installed' || !hasCopy) return;
      showToast(t('common.newRelease'), {
        tone: 'info',
        action: { label: t('common.reload'), onPress: () => takeOver(release) },
      });
    });
  };
  offerWhenReady();
  registration.addEventListener('updatefound', offerWhenReady);
  onForeground(() => void registration.update().catch(() => undefined));
}
