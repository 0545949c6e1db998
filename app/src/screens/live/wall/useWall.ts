import { LIVE_PROTOCOLS, type WallView } from '@gym/core/sessions/events';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { openLink } from '../../../services/live/openLink';

interface Wall {
  view?: WallView;
  up: boolean;
  revoked: boolean;
}

export function useWall(): Wall {
  const [view, setView] = useState<WallView>();
  const [up, setUp] = useState(false);
  const [revoked, setRevoked] = useState(false);

  useEffect(() => {
    const link = openLink({
      protocol: LIVE_PROTOCOLS.wall,
      async readToken() {
        const token = (await Linking.getInitialURL())?.match(/#([\w-]+)$/)?.[1];
        if (!token) setRevoked(true);
        return token ?? null;
      },
      onEvent: (event) => event.type === 'wall' && setView(event),
      onChange: setUp,
      onRejected: () => setRevoked(true),
    });
    return link.close;
  }, []);

  return { view, up, revoked };
}
