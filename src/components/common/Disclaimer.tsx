import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

/** The footer of every calculator and reference page. */
export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" tone="textSecondary" align="center">
      {t('disclaimer')}
    </AppText>
  );
}
