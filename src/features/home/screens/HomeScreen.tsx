import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen kind="tab" title={t('tabs.Home')} />;
}
