import { showToast } from '../../../components/ui/toast';
import { refusalText } from '../../../i18n/refusalText';

export function showFailure(error: unknown): void {
  showToast(refusalText(error), { tone: 'bad' });
}
