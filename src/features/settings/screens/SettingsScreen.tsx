import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  RowGroup,
  Screen,
  Section,
  showToast,
} from '../../../components/common';
import { APP_VERSION } from '../../../config/appVersion';
import type { ScreenProps } from '../../../navigation/types';
import { usePlatform } from '../../../platform/context';
import { AccountSection } from '../components/AccountSection';
import { PreferencesSection } from '../components/PreferencesSection';
import { StorageSection } from '../components/StorageSection';

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { storeReview } = usePlatform();

  // Both stores limit their rating dialog, so a button opens the store page instead.
  function openStorePage(): void {
    storeReview
      .openStorePage()
      .catch(() => showToast(t('rate.failed'), { tone: 'error' }));
  }

  return (
    <Screen title={t('title')}>
      <PreferencesSection />
      <AccountSection />
      <StorageSection />
      <Section title={t('sections.help')}>
        <RowGroup>
          <ListRow
            icon="chatbubble-ellipses-outline"
            accent="blue"
            title={t('feedback.title')}
            subtitle={t('feedback.hint')}
            onPress={() => navigation.navigate('Feedback')}
          />
          <ListRow
            icon="star-outline"
            accent="amber"
            title={t('rate.title')}
            subtitle={t('rate.hint')}
            onPress={openStorePage}
          />
        </RowGroup>
      </Section>
      <Section title={t('sections.about')}>
        <RowGroup>
          <ListRow
            icon="alert-circle-outline"
            accent="slate"
            title={t('disclaimer.title')}
            onPress={() =>
              navigation.navigate('LegalNotice', { notice: 'disclaimer' })
            }
          />
          <ListRow
            icon="lock-closed-outline"
            accent="slate"
            title={t('privacy.title')}
            onPress={() =>
              navigation.navigate('LegalNotice', { notice: 'privacy' })
            }
          />
          <ListRow
            icon="code-slash-outline"
            accent="slate"
            title={t('licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
          <ListRow
            icon="information-circle-outline"
            accent="slate"
            title={t('version')}
            value={APP_VERSION}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
