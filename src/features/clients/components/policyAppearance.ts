import type { IconName } from '../../../components/common';
import type { Policy } from '../../../database/records';
import type { AccentName } from '../../../theme';

export const POLICY_APPEARANCES: Record<
  Policy['policyType'],
  { icon: IconName; accent: AccentName }
> = {
  life: { icon: 'shield-checkmark', accent: 'emerald' },
  term: { icon: 'umbrella', accent: 'blue' },
  health: { icon: 'medkit', accent: 'rose' },
  motor: { icon: 'car', accent: 'orange' },
  investment: { icon: 'trending-up', accent: 'violet' },
  other: { icon: 'document-text', accent: 'slate' },
};
