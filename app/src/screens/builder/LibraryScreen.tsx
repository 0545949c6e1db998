import { LIMITS } from '@gym/core/api/limits';
import type { Movement } from '@gym/core/library/schemas';
import { type ReactElement, useState } from 'react';

import { EmptyLibrary } from '../../components/exercises/EmptyLibrary';
import { useLibrarySearch } from '../../components/exercises/useLibrarySearch';
import { SearchField } from '../../components/form/SearchField';
import { Column } from '../../components/layout/Column';
import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { LoadMore } from '../../components/layout/LoadMore';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { IconDisc } from '../../components/ui/IconDisc';
import { LinkRow } from '../../components/ui/LinkRow';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';

export function LibraryScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const [search, setSearch] = useState('');
  const library = useLibrarySearch(search);
  const typed = search.trim();

  function contents({ videoKey, instructions }: Movement): string {
    if (videoKey)
      return t(
        instructions ? 'builder.exercises.details' : 'builder.library.videoOnly'
      );
    return t(
      instructions ? 'builder.library.instructionsOnly' : 'builder.library.bare'
    );
  }

  const nothing = typed ? (
    <EmptyState
      icon="search"
      title={t('builder.library.noMatch')}
      action={{
        label: t('builder.library.addNamed', { name: typed }),
        onPress: () => nav.go('Movement', { name: typed }),
      }}
    />
  ) : (
    <EmptyLibrary />
  );

  return (
    <Screen
      title={t('builder.library.title')}
      action={
        <IconButton
          icon="add"
          label={t('builder.library.new')}
          onPress={() => nav.go('Movement')}
        />
      }
      onRefresh={library.refetch}
    >
      <SearchField
        value={search}
        onChange={setSearch}
        maxLength={LIMITS.titleChars}
      />
      <Loadable
        query={library}
        empty={(found) => found.length === 0 && nothing}
      >
        {(movements) => (
          <Column>
            {movements.map((movement) => (
              <LinkRow
                key={movement.id}
                left={
                  movement.videoKey ? (
                    <IconDisc name="videocam" />
                  ) : (
                    <IconDisc name="videocam-off" color="textMuted" />
                  )
                }
                title={movement.name}
                hint={contents(movement)}
                onPress={() => nav.go('Movement', { name: movement.name })}
              />
            ))}
            <LoadMore list={library} />
          </Column>
        )}
      </Loadable>
    </Screen>
  );
}
