import type { IconName } from '../../components/common';
import type { Entity } from '../../database/records';

export const ENTITY_ICONS: Record<Entity, IconName> = {
  client: 'person-outline',
  policy: 'shield-checkmark-outline',
  goal: 'flag-outline',
  needsAnalysis: 'analytics-outline',
  calcRun: 'calculator-outline',
  task: 'checkbox-outline',
  attempt: 'school-outline',
  creation: 'image-outline',
  shareEvent: 'share-social-outline',
};
