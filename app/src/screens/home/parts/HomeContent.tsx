import type { Training } from '@gym/core/sync/predict';
import { lazy, type ReactElement, Suspense } from 'react';

import { HomeList } from './HomeList';
import { useOpenEntry } from './useOpenEntry';

const GateSheet = lazy(async () => ({
  default: (await import('../../shop/GateSheet')).GateSheet,
}));

export function HomeContent({
  training,
}: {
  training: Training;
}): ReactElement {
  const { open, gate, closeGate } = useOpenEntry();
  return (
    <>
      <HomeList training={training} onOpen={open} />
      {gate && (
        <Suspense>
          <GateSheet {...gate} onClose={closeGate} />
        </Suspense>
      )}
    </>
  );
}
