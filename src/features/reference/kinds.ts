import type { ContentKind, ContentOfKind } from '../../api/endpoints/content';
import type { IconName } from '../../components/common';
import type { AccentName } from '../../theme';

export type ReferenceKind = Exclude<ContentKind, 'wallpaper'>;
export type ReferenceItem = ContentOfKind<ReferenceKind>;
export type Message = ContentOfKind<'message'>;
export type MessageCategory = Message['details']['category'];

interface Appearance {
  icon: IconName;
  accent: AccentName;
}

export const REFERENCE_KINDS: readonly ReferenceKind[] = [
  'plan',
  'concept',
  'circular',
  'form',
  'message',
  'review',
  'article',
  'guide',
];

export const KIND_APPEARANCES: Record<ReferenceKind, Appearance> = {
  plan: { icon: 'shield-checkmark-outline', accent: 'emerald' },
  concept: { icon: 'bulb-outline', accent: 'amber' },
  circular: { icon: 'reader-outline', accent: 'blue' },
  form: { icon: 'print-outline', accent: 'violet' },
  message: { icon: 'chatbubble-ellipses-outline', accent: 'rose' },
  review: { icon: 'thumbs-up-outline', accent: 'orange' },
  article: { icon: 'newspaper-outline', accent: 'cyan' },
  guide: { icon: 'id-card-outline', accent: 'slate' },
};

const PLAN_APPEARANCES: Record<
  ContentOfKind<'plan'>['details']['planType'],
  Appearance
> = {
  term: { icon: 'umbrella-outline', accent: 'blue' },
  endowment: { icon: 'wallet-outline', accent: 'emerald' },
  'money-back': { icon: 'cash-outline', accent: 'amber' },
  'whole-life': { icon: 'infinite-outline', accent: 'violet' },
  child: { icon: 'school-outline', accent: 'rose' },
  pension: { icon: 'sunny-outline', accent: 'orange' },
  ulip: { icon: 'trending-up-outline', accent: 'cyan' },
  health: { icon: 'medkit-outline', accent: 'red' },
  other: KIND_APPEARANCES.plan,
};

const MESSAGE_APPEARANCES: Record<MessageCategory, Appearance> = {
  birthday: { icon: 'gift-outline', accent: 'rose' },
  anniversary: { icon: 'heart-outline', accent: 'red' },
  renewal: { icon: 'calendar-outline', accent: 'orange' },
  'thank-you': { icon: 'ribbon-outline', accent: 'violet' },
  welcome: { icon: 'hand-left-outline', accent: 'cyan' },
  festival: { icon: 'sparkles-outline', accent: 'amber' },
  'good-morning': { icon: 'sunny-outline', accent: 'orange' },
  protection: { icon: 'umbrella-outline', accent: 'blue' },
  savings: { icon: 'wallet-outline', accent: 'emerald' },
  service: { icon: 'headset-outline', accent: 'slate' },
  recruitment: { icon: 'people-outline', accent: 'violet' },
};

export function getAppearance(item: ReferenceItem): Appearance {
  if (item.kind === 'plan') {
    return PLAN_APPEARANCES[item.details.planType];
  }
  if (item.kind === 'message') {
    return MESSAGE_APPEARANCES[item.details.category];
  }
  return item.kind === 'form' && !item.fileUrl
    ? { icon: 'document-outline', accent: 'slate' }
    : KIND_APPEARANCES[item.kind];
}
