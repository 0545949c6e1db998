import { LIMITS } from '@gym/core/api/limits';
import { proposedTiming } from '@gym/core/builder/timings';
import { movementKey } from '@gym/core/paths/movements';
import type { ExerciseInput, Unit } from '@gym/core/paths/schemas';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useT } from '../../i18n/useT';
import { newId } from '../../utils/newId';
import { SearchField } from '../form/SearchField';
import { Column } from '../layout/Column';
import { Loadable } from '../layout/Loadable';
import { LoadMore } from '../layout/LoadMore';
import { Row } from '../layout/Row';
import { Sheet } from '../layout/Sheet';
import { AddCard } from '../ui/AddCard';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { EmptyLibrary } from './EmptyLibrary';
import { MovementPill } from './MovementPill';
import { useLibrarySearch } from './useLibrarySearch';
import { movementNamed } from './useMovements';

interface Props {
  exercises: ExerciseInput[];
  onChange: (exercises: ExerciseInput[]) => void;
  onClosed: () => void;
}

/** Opens when mounted. One tap adds an exercise, and a second takes it back. */
export function LibraryPicker({
  exercises,
  onChange,
  onClosed,
}: Props): ReactElement {
  const t = useT();
  const [open, setOpen] = useState(true);
  const [search, setSearch] = useState('');
  const [countBefore] = useState(exercises.length);
  const library = useLibrarySearch(search);
  // Steady while the results change, so that the field stays under the thumb.
  const minHeight = useWindowDimensions().height * 0.55;

  const typed = search.trim();
  const added = exercises.slice(countBefore);
  const isFull = exercises.length >= LIMITS.exercisesPerStage;
  const addedAs = (name: string): ExerciseInput | undefined =>
    added.find((each) => movementKey(each.name) === movementKey(name));

  function add(name: string, unit?: Unit | null): void {
    if (isFull) return;
    onChange([...exercises, { id: newId(), name, ...proposedTiming(unit) }]);
    setSearch('');
  }

  function addTyped(): void {
    const known = movementNamed(library.data, typed);
    if (typed) add(known?.name ?? typed, known?.unit);
  }

  function pill(name: string, unit?: Unit | null): ReactElement {
    const picked = addedAs(name);
    return (
      <MovementPill
        key={name}
        name={name}
        position={picked && exercises.indexOf(picked) + 1}
        onPress={() =>
          picked
            ? onChange(exercises.filter((each) => each !== picked))
            : add(name, unit)
        }
      />
    );
  }

  const newNames = typed
    ? []
    : [...new Set(added.map(({ name }) => name))].filter(
        (name) => !movementNamed(library.data, name)
      );
  return (
    <Sheet
      open={open}
      title={t('builder.exercises.add')}
      onClose={() => setOpen(false)}
      onClosed={onClosed}
      footer={
        <Button label={t('common.done')} onPress={() => setOpen(false)} />
      }
    >
      <Column gap="md" style={{ minHeight }}>
        <SearchField
          label={t('builder.library.searchOrName')}
          value={search}
          onChange={setSearch}
          maxLength={LIMITS.titleChars}
          autoCapitalize="sentences"
          blurOnSubmit={false}
          onSubmitEditing={addTyped}
        />
        {isFull && (
          <Notice
            tone="warning"
            text={t('builder.exercises.full', {
              limit: LIMITS.exercisesPerStage,
            })}
          />
        )}
        <Row wrap>
          {library.data?.map(({ name, unit }) => pill(name, unit))}
          {newNames.map((name) => pill(name))}
        </Row>
        <LoadMore list={library} />
        {typed && !movementNamed(library.data, typed) ? (
          <AddCard
            label={t('builder.library.addNamed', { name: typed })}
            onPress={addTyped}
          />
        ) : (
          <Loadable query={library}>
            {(found) => found.length === 0 && <EmptyLibrary />}
          </Loadable>
        )}
      </Column>
    </Sheet>
  );
}
