import { type ReactElement, useState } from 'react';

import {
  movementNamed,
  useMovements,
} from '../../components/exercises/useMovements';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { useT } from '../../i18n/useT';
import { useParams } from '../../navigation/useNav';
import { MovementForm } from './library/MovementForm';
import type { MovementStart } from './library/saveMovement';

export function MovementScreen(): ReactElement {
  const t = useT();
  const { name = '' } = useParams('Movement');
  const { data, error, refetch, isFetching } = useMovements(name ? [name] : []);
  // The form starts once, from a fresh read; later reads must not reset it.
  const [start, setStart] = useState<MovementStart>();
  if (!start && data && !isFetching) {
    setStart(
      movementNamed(data, name) ?? {
        name,
        instructions: null,
        unit: null,
        lowerIsBetter: false,
        videoKey: null,
      }
    );
  }

  return start ? (
    <MovementForm start={start} />
  ) : (
    <Screen title={t('builder.library.entry')}>
      <Loadable query={{ data: undefined, error, refetch }}>
        {() => null}
      </Loadable>
    </Screen>
  );
}
