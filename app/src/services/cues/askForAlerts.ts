import { t } from '../../i18n/translate';
import { allowPhaseAlerts } from './phaseAlerts';
import { setCueSwitch } from './switches';

/** The switch follows the answer, so a member who said no is not asked again. */
export async function askForAlerts(): Promise<boolean> {
  const allowed = await allowPhaseAlerts(t('player.alerts.channel')).catch(
    () => false
  );
  setCueSwitch('alerts', allowed);
  return allowed;
}
