import { useCallback } from 'react';
import { useLanguage } from '../../../hooks/useLanguage';
import type { DisplayText } from '../model/displayText';
import { formatText } from '../model/formatText';

export function useTextFormatter(): (text: DisplayText) => string {
  const language = useLanguage();
  return useCallback(text => formatText(text, language), [language]);
}
