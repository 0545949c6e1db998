import { getVideo } from '@gym/core/media/api';
import { useEffect, useState } from 'react';

import { useStudio } from '../../store/account';
import { call } from '../api/call';
import { closeVideo, openVideo } from './videoFiles';

async function findUri(studioId: string, key: string): Promise<string> {
  const kept = await openVideo(studioId, key).catch(() => null);
  return kept ?? (await call(getVideo, { params: { key } })).url;
}

/** The file on this phone, else a signed address, else null. */
export function useVideoUri(key: string | null | undefined): string | null {
  const { studioId } = useStudio();
  const [found, setFound] = useState<{ key: string; uri: string }>();

  useEffect(() => {
    if (!key) return undefined;
    let isWanted = true;
    const finding = findUri(studioId, key).catch(() => null);
    void finding.then((uri) => isWanted && uri && setFound({ key, uri }));
    return () => {
      isWanted = false;
      setFound(undefined);
      void finding.then((uri) => uri && closeVideo(uri));
    };
  }, [studioId, key]);

  return found && found.key === key ? found.uri : null;
}
