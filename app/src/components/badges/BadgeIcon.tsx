import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { serverUrl } from '../../services/api/address';
import { radius } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';

interface Props {
  /** The name of a built-in icon, or the address of a picked image. */
  icon: string;
  size: number;
}

export function BadgeIcon({ icon, size }: Props): ReactElement {
  if (!icon.includes('/')) {
    return <Icon name={icon as IconName} color="accentText" size={size} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri: serverUrl(icon) }}
      style={{ width: size, height: size, borderRadius: radius.pill }}
    />
  );
}
