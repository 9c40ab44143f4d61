import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type IconName } from '../../../components/common';
import { openTab } from '../../../navigation/navigationRef';

interface BrowsePostersStateProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** An empty list whose next action is the gallery. */
export function BrowsePostersState(
  props: BrowsePostersStateProps,
): ReactElement {
  const { t } = useTranslation('posters');
  return (
    <EmptyState
      {...props}
      action={{ label: t('browse'), onPress: () => openTab('Posters') }}
    />
  );
}
