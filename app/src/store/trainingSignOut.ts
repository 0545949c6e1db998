import { confirm } from '../components/ui/confirm';
import { t } from '../i18n/translate';
import { isOnline } from '../services/api/connection';
import { readQueue } from '../services/training/shelf';
import { allOwners, syncNow } from './trainingSync';

const SEND_PATIENCE_MS = 3000;

async function countUnsent(): Promise<number> {
  const queues = await Promise.all(allOwners().map(readQueue));
  return queues.flat().length;
}

/** Sends what it can, and asks before leaving the rest behind on this phone. */
export async function confirmSignOut(): Promise<boolean> {
  if (isOnline() && (await countUnsent()) > 0) {
    await new Promise((resolve) => {
      const timer = setTimeout(resolve, SEND_PATIENCE_MS);
      syncNow()
        .then(resolve, resolve)
        .finally(() => clearTimeout(timer));
    });
  }
  const count = await countUnsent();
  if (count === 0) return true;
  return confirm({
    title: t('sync.signOut.title'),
    message: t('sync.signOut.message', { count }),
    confirmLabel: t('sync.signOut.confirm'),
    cancelLabel: t('sync.signOut.stay'),
    destructive: true,
  });
}
