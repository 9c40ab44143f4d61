import { getErrorMessage } from '../../api/errors';
import { showToast } from './Toast';

export function showRequestError(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}
