import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { useOnline } from '../services/api/connection';
import { loadSharedCode } from '../services/launch/sharedCode';

const SERVICES = [
  () => import('../services/training/Background'),
  () => import('../services/calendar/Background'),
];

/** Work that goes on behind every screen while a studio is open. */
export function SignedInServices(): ReactElement {
  const [services, setServices] = useState<{ Background: ComponentType }[]>([]);
  const online = useOnline();

  // On the web their code may fail to arrive; a reconnect asks for it again.
  useEffect(() => {
    loadSharedCode()
      .then(() => Promise.all(SERVICES.map((load) => load())))
      .then(setServices, console.error);
  }, [online]);

  return (
    <>
      {services.map(({ Background }, index) => (
        <Background key={index} />
      ))}
    </>
  );
}
