import type { Locale } from '@gym/core/api/fields';
import { outlineOf } from '@gym/core/builder/outline';
import type { StarterKey } from '@gym/core/builder/starters/catalogue';
import {
  STARTER_TEXTS,
  starterMovements,
  starterPath,
} from '@gym/core/builder/starters/starters';
import { addMovements } from '@gym/core/library/api';
import { savePath } from '@gym/core/paths/api';
import { DEFAULT_REWARD_CONFIG } from '@gym/core/rewards/config';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import type { IconName } from '../../../components/ui/Icon';
import { IconDisc } from '../../../components/ui/IconDisc';
import { RowText } from '../../../components/ui/RowText';
import { Text } from '../../../components/ui/Text';
import { currentLocale } from '../../../i18n/translate';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { isRefusal } from '../../../services/api/errors';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';
import { space } from '../../../theme';
import { newId } from '../../../utils/newId';
import { pathSize } from '../entryTexts';
import { EffortBars } from './EffortBars';

const ICONS: Record<StarterKey, IconName> = {
  foundations: 'body',
  core: 'shield',
  cardio: 'pulse',
};

export function StarterCard({
  starter,
  locale,
}: {
  starter: StarterKey;
  locale: Locale;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId } = useStudio();
  const adding = useCommand(addMovements);
  const saving = useCommand(savePath);
  // Its ids last as long as the card, so that a second try makes no second path.
  const [path] = useState(() => starterPath(starter, locale, newId));
  const [outline] = useState(() =>
    outlineOf(path.stages, DEFAULT_REWARD_CONFIG)
  );
  const minutes = outline
    .filter(({ entry }) => entry.kind === 'stage')
    .map((stage) => stage.minutes);

  function save(): void {
    const pathId = path.id;
    saving.mutate(
      { params: { studioId, pathId }, body: path },
      {
        onSettled(_reply, error) {
          if (!error || isRefusal(error, 'stale_revision'))
            nav.replace('PathEditor', { pathId });
        },
      }
    );
  }

  function take(): void {
    const movements = starterMovements(starter, locale);
    adding.mutate(
      { params: { studioId }, body: { movements } },
      { onSuccess: save }
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="ms">
        <IconDisc name={ICONS[starter]} size={48} />
        <RowText
          title={path.title}
          hint={pathSize(minutes.length, outline.length - minutes.length)}
        />
      </Row>
      <Text variant="small" color="textSecondary">
        {STARTER_TEXTS[currentLocale()].paths[starter].about}
      </Text>
      <EffortBars
        outline={outline}
        label={t('builder.starters.minutes', {
          from: Math.min(...minutes),
          to: Math.max(...minutes),
        })}
      />
      <ErrorNotice error={adding.error ?? saving.error} />
      <Button
        label={t('builder.starters.take')}
        accessibilityLabel={`${t('builder.starters.take')}: ${path.title}`}
        size="small"
        busy={adding.isPending || saving.isPending}
        onPress={take}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.ms },
});
