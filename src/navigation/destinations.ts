import type { IconName } from '../components/common';
import type { AccentName } from '../theme';
import { navigationRef, openTab } from './navigationRef';

interface Destination {
  icon: IconName;
  accent: AccentName;
  open: () => void;
}

/** The places that Home, the drawer and Profile link to. Each label is `destinations.<key>`. */
export const destinations = {
  posters: {
    icon: 'images-outline',
    accent: 'emerald',
    open: () => openTab('Posters'),
  },
  calculators: {
    icon: 'calculator-outline',
    accent: 'violet',
    open: () => openTab('Calculators'),
  },
  clients: {
    icon: 'people-outline',
    accent: 'blue',
    open: () => openTab('Clients'),
  },
  learn: {
    icon: 'school-outline',
    accent: 'orange',
    open: () => navigationRef.navigate('Learn'),
  },
  reference: {
    icon: 'library-outline',
    accent: 'cyan',
    open: () => navigationRef.navigate('Reference'),
  },
  wallpapers: {
    icon: 'phone-portrait-outline',
    accent: 'rose',
    open: () => navigationRef.navigate('Wallpapers'),
  },
  card: {
    icon: 'id-card-outline',
    accent: 'violet',
    open: () => navigationRef.navigate('VisitingCard'),
  },
  banking: {
    icon: 'business-outline',
    accent: 'amber',
    open: () => navigationRef.navigate('Banking'),
  },
  creations: {
    icon: 'albums-outline',
    accent: 'violet',
    open: () => navigationRef.navigate('Creations'),
  },
  calendar: {
    icon: 'calendar-outline',
    accent: 'orange',
    open: () => navigationRef.navigate('OccasionCalendar'),
  },
  directMessage: {
    icon: 'logo-whatsapp',
    accent: 'green',
    open: () => navigationRef.navigate('DirectMessage'),
  },
  tasks: {
    icon: 'checkmark-circle-outline',
    accent: 'cyan',
    open: () => navigationRef.navigate('Tasks'),
  },
  goals: {
    icon: 'flag-outline',
    accent: 'rose',
    open: () => navigationRef.navigate('Goals'),
  },
  today: {
    icon: 'today-outline',
    accent: 'rose',
    open: () => navigationRef.navigate('Today'),
  },
  sendToMany: {
    icon: 'paper-plane-outline',
    accent: 'blue',
    open: () => navigationRef.navigate('SendToMany'),
  },
  reminders: {
    icon: 'notifications-outline',
    accent: 'amber',
    open: () => navigationRef.navigate('Reminders'),
  },
  website: {
    icon: 'globe-outline',
    accent: 'blue',
    open: () => navigationRef.navigate('Website'),
  },
  settings: {
    icon: 'settings-outline',
    accent: 'slate',
    open: () => navigationRef.navigate('Settings'),
  },
} satisfies Record<string, Destination>;

export type DestinationName = keyof typeof destinations;
