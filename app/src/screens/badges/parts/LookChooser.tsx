import {
  BADGE_ICONS,
  badgeImage,
  type BadgeInput,
  imageTypeOf,
} from '@gym/core/badges/schemas';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { type ReactElement, useState } from 'react';

import { BadgeIcon } from '../../../components/badges/BadgeIcon';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { Notice } from '../../../components/ui/Notice';
import { useT } from '../../../i18n/useT';

export type BadgeLook = Pick<BadgeInput, 'icon' | 'image'>;

interface Props {
  /** Shown while `look` is empty. */
  stored: string;
  look: BadgeLook;
  onChange: (look: BadgeLook) => void;
}

export function LookChooser({ stored, look, onChange }: Props): ReactElement {
  const t = useT();
  const [isRefused, setRefused] = useState(false);
  const preview = look.image
    ? `data:${imageTypeOf(look.image) ?? ''};base64,${look.image}`
    : (look.icon ?? stored);

  async function pick(): Promise<void> {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.2,
      base64: true,
    });
    if (!assets) return;
    const image = badgeImage.safeParse(assets[0]?.base64).data;
    setRefused(!image);
    if (image) onChange({ image });
  }

  return (
    <Column gap="md" align="center">
      <BadgeIcon icon={preview} size={72} />
      <Row wrap justify="center">
        {BADGE_ICONS.map((icon) => (
          <IconButton
            key={icon}
            icon={icon}
            label={t(`members.badges.icons.${icon}`)}
            filled
            color={icon === look.icon ? 'accentText' : 'textSecondary'}
            onPress={() => onChange({ icon })}
          />
        ))}
      </Row>
      <Button
        variant="secondary"
        icon="image"
        label={t('members.badges.pick')}
        onPress={() => void pick().catch(() => setRefused(true))}
      />
      {isRefused && <Notice tone="bad" text={t('members.badges.badImage')} />}
    </Column>
  );
}
