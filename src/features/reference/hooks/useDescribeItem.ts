import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ReferenceItem } from '../kinds';
import { describeItem } from '../referenceItems';

/** Returns `describeItem` for the app's language. */
export function useDescribeItem(): (item: ReferenceItem) => string {
  const { t } = useTranslation('reference');
  const language = useLanguage();
  return item => describeItem(item, t, language);
}
