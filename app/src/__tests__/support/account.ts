import type { Role } from '@gym/core/studios/schemas';

import { saveToken } from '../../services/token/token';
import { useAccount } from '../../store/account';

export const TOKEN = 'stand-in-token';

export const USER = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Mia',
  locale: null,
};

export const STUDIO = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Basement Barbell',
  defaultLocale: 'en' as const,
  timeZone: 'Europe/Berlin',
};

export const MEMBERSHIP = {
  id: '00000000-0000-4000-8000-000000000003',
  studioId: STUDIO.id,
  role: 'member' as const,
  xp: 0,
  level: 1,
  stars: 0,
  hearts: 0,
  streakDays: 0,
  streakFreezes: 0,
};

export async function beSignedIn(role: Role = 'member') {
  await saveToken(TOKEN);
  useAccount.setState({
    user: USER,
    memberships: [{ ...MEMBERSHIP, role, studio: STUDIO }],
    studioId: STUDIO.id,
  });
}
