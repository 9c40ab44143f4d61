import { i18n } from '../../i18n';
import { showToast } from './Toast';

export function showSaveError(): void {
  showToast(i18n.t('errors.saveFailed'), { tone: 'error' });
}
