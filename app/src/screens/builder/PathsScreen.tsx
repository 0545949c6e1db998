import { type ReactElement, useState } from 'react';

import { Column } from '../../components/layout/Column';
import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { MenuSheet } from '../../components/layout/MenuSheet';
import { Screen } from '../../components/layout/Screen';
import { AddCard } from '../../components/ui/AddCard';
import { Heading } from '../../components/ui/Heading';
import { IconButton } from '../../components/ui/IconButton';
import { LinkRow } from '../../components/ui/LinkRow';
import { MoveButtons } from '../../components/ui/MoveButtons';
import { useReordering } from '../../hooks/useReordering';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { pathName } from './entryTexts';
import { PathCard } from './paths/PathCard';
import { type ListedPath, usePathList } from './paths/usePathList';
import { usePathActions } from './usePathActions';

export function PathsScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const list = usePathList();
  const actions = usePathActions();
  const { reordering, toggle } = useReordering(list.savedCount);
  const [chosen, setChosen] = useState<ListedPath>();
  const showStarters = (): void => nav.go('StarterPaths');
  const newPath = (
    <AddCard label={t('builder.paths.new')} onPress={list.create} />
  );

  function controls(path: ListedPath, index: number): ReactElement {
    const name = pathName(path);
    return reordering && index < list.savedCount ? (
      <MoveButtons
        name={name}
        index={index}
        count={list.savedCount}
        onMove={(to) => list.move(index, to)}
      />
    ) : (
      <IconButton
        icon="ellipsis-vertical"
        color="textSecondary"
        label={t('builder.optionsFor', { name })}
        onPress={() => setChosen(path)}
      />
    );
  }

  return (
    <Screen title={t('builder.paths.title')} onRefresh={list.refetch}>
      <Loadable
        query={list}
        empty={(paths) =>
          paths.length === 0 && (
            <>
              <EmptyState
                icon="map"
                title={t('builder.paths.empty')}
                message={t('builder.paths.emptyHint')}
                action={{
                  label: t('builder.starters.see'),
                  onPress: showStarters,
                }}
              />
              {newPath}
            </>
          )
        }
      >
        {(paths) => (
          <>
            <Heading title={t('builder.paths.yours')} action={toggle} />
            <Column>
              {paths.map((path, index) => (
                <PathCard
                  key={path.id}
                  path={path}
                  controls={controls(path, index)}
                />
              ))}
              {newPath}
            </Column>
            <LinkRow
              icon="sparkles"
              title={t('builder.starters.title')}
              hint={t('builder.starters.hint')}
              onPress={showStarters}
            />
          </>
        )}
      </Loadable>
      {chosen && (
        <MenuSheet
          title={pathName(chosen)}
          onClosed={() => setChosen(undefined)}
          items={[
            {
              icon: 'eye',
              label: t('builder.preview.open'),
              onPress: () => nav.go('PathPreview', { pathId: chosen.id }),
            },
            chosen.revision > 0 && {
              icon: 'stats-chart',
              label: t('builder.reach.title'),
              onPress: () => nav.go('PathReach', { pathId: chosen.id }),
            },
            {
              icon: 'copy',
              label: t('builder.duplicate'),
              onPress: () => actions.duplicate(chosen),
            },
            {
              icon: 'trash',
              label: t('builder.remove.path'),
              danger: true,
              onPress: () => actions.remove(chosen),
            },
          ]}
        />
      )}
    </Screen>
  );
}
