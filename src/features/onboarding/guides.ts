import type { IconName } from '../../components/common';
import type { en } from '../../i18n/en';
import type { AccentName } from '../../theme';

interface Tip {
  key: keyof typeof en.guides.steps;
  icon: IconName;
  accent: AccentName;
}

export type GuideName = 'Home' | 'Posters' | 'Calculators' | 'Clients';

export const TIPS_BY_GUIDE: Record<GuideName, Tip[]> = {
  Home: [
    { key: 'brand', icon: 'id-card-outline', accent: 'emerald' },
    { key: 'today', icon: 'gift-outline', accent: 'rose' },
    { key: 'offline', icon: 'cloud-offline-outline', accent: 'blue' },
  ],
  Posters: [
    { key: 'personalise', icon: 'color-wand-outline', accent: 'violet' },
    { key: 'calendar', icon: 'calendar-outline', accent: 'orange' },
  ],
  Calculators: [
    { key: 'sliders', icon: 'options-outline', accent: 'violet' },
    { key: 'shareResult', icon: 'share-social-outline', accent: 'emerald' },
  ],
  Clients: [
    { key: 'import', icon: 'cloud-upload-outline', accent: 'blue' },
    { key: 'dates', icon: 'notifications-outline', accent: 'amber' },
  ],
};
