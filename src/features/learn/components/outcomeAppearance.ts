import type { IconName } from '../../../components/common';
import type { AccentName } from '../../../theme';
import type { Outcome } from '../attempts';

export const OUTCOME_APPEARANCES: Record<
  Outcome,
  { icon: IconName; accent: AccentName }
> = {
  correct: { icon: 'checkmark', accent: 'emerald' },
  wrong: { icon: 'close', accent: 'red' },
  skipped: { icon: 'remove', accent: 'slate' },
};
