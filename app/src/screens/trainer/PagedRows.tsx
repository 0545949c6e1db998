import type { ComponentProps, ReactElement } from 'react';

import { Column } from '../../components/layout/Column';
import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { LoadMore } from '../../components/layout/LoadMore';
import type { PagedList } from '../../services/api/usePagedCall';

interface Props<Item> {
  list: PagedList<Item, unknown>;
  empty: ComponentProps<typeof EmptyState>;
  children: (item: Item) => ReactElement;
}

export function PagedRows<Item>({
  list,
  empty,
  children,
}: Props<Item>): ReactElement {
  return (
    <Loadable
      query={list}
      empty={(items) => items.length === 0 && <EmptyState {...empty} />}
    >
      {(items) => (
        <Column gap="sm">
          {items.map(children)}
          <LoadMore list={list} />
        </Column>
      )}
    </Loadable>
  );
}
