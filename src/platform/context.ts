import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { PlatformServices } from './types';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
