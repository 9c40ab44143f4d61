import type { IconName } from '../../../components/common';
import type { Goal } from '../../../database/records';
import type { AccentName } from '../../../theme';

export const GOAL_APPEARANCES: Record<
  Goal['type'],
  { icon: IconName; accent: AccentName }
> = {
  education: { icon: 'school', accent: 'blue' },
  marriage: { icon: 'heart', accent: 'rose' },
  retirement: { icon: 'sunny', accent: 'orange' },
  short: { icon: 'flag', accent: 'violet' },
};
