import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Screen, Section } from '../../../components/common';
import { DestinationRow } from '../../../navigation/DestinationRow';
import { TodaySection } from '../../outreach';
import { NextOccasionCard, usePosterPrefetch } from '../../posters';
import { UnfinishedVideoCard } from '../../video';
import { HomeHeader } from '../components/HomeHeader';
import { ToolkitGrid } from '../components/ToolkitGrid';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  usePosterPrefetch();
  return (
    <Screen kind="tab" title={t('common:tabs.Home')} header={<HomeHeader />}>
      <UnfinishedVideoCard />
      <NextOccasionCard />
      <TodaySection />
      <Section title={t('toolkit')}>
        <ToolkitGrid />
      </Section>
      <Section title={t('reachOut')}>
        <RowGroup>
          <DestinationRow name="sendToMany" subtitle={t('hints.sendToMany')} />
          <DestinationRow
            name="directMessage"
            subtitle={t('hints.directMessage')}
          />
          <DestinationRow name="website" subtitle={t('hints.website')} />
        </RowGroup>
      </Section>
    </Screen>
  );
}
