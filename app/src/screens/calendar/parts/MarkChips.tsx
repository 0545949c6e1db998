import type { ReactElement } from 'react';

import { Chip } from '../../../components/ui/Chip';
import { useT } from '../../../i18n/useT';
import { type Mark, MARK_COLORS } from './sessionWords';

export function MarkChips({ marks }: { marks: Mark[] }): ReactElement[] {
  const t = useT();
  return marks.map((mark) => (
    <Chip
      key={mark}
      label={t(`calendar.marks.${mark}`)}
      icon={mark === 'live' ? 'radio' : undefined}
      color={MARK_COLORS[mark]}
    />
  ));
}
