import type { ComponentType } from 'react';
import type { PixelSize } from '../../../../platform/types';
import type { CardContent } from '../../cardContent';
import { ArchCard } from './ArchCard';
import { ClassicCard } from './ClassicCard';
import { LANDSCAPE, PORTRAIT } from './formats';
import { ModernCard } from './ModernCard';
import { RoyalCard } from './RoyalCard';
import { SunriseCard } from './SunriseCard';

export interface CardDesign {
  id: 'classic' | 'royal' | 'sunrise' | 'arch' | 'modern';
  size: PixelSize;
  Layout: ComponentType<CardContent>;
}

/** The first is the default. */
export const CARD_DESIGNS: [CardDesign, ...CardDesign[]] = [
  { id: 'classic', size: LANDSCAPE, Layout: ClassicCard },
  { id: 'royal', size: LANDSCAPE, Layout: RoyalCard },
  { id: 'arch', size: PORTRAIT, Layout: ArchCard },
  { id: 'sunrise', size: LANDSCAPE, Layout: SunriseCard },
  { id: 'modern', size: PORTRAIT, Layout: ModernCard },
];
