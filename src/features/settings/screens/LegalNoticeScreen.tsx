import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconBadge, Screen } from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';

const CLAUSES = {
  disclaimer: [
    { key: 'disclaimer.independence', icon: 'business-outline' },
    { key: 'disclaimer.accuracy', icon: 'document-text-outline' },
    { key: 'disclaimer.purpose', icon: 'megaphone-outline' },
    { key: 'disclaimer.liability', icon: 'alert-circle-outline' },
    { key: 'disclaimer.reproduction', icon: 'copy-outline' },
  ],
  privacy: [
    { key: 'privacy.stored', icon: 'cloud-outline' },
    { key: 'privacy.use', icon: 'eye-off-outline' },
    { key: 'privacy.public', icon: 'globe-outline' },
    { key: 'privacy.permissions', icon: 'phone-portrait-outline' },
    { key: 'privacy.erasure', icon: 'trash-outline' },
  ],
} as const;

export default function LegalNoticeScreen({
  route,
}: ScreenProps<'LegalNotice'>): ReactElement {
  const { t } = useTranslation('settings');
  const { notice } = route.params;
  return (
    <Screen title={t(`${notice}.title`)}>
      {CLAUSES[notice].map(({ key, icon }) => (
        <Card key={key}>
          <View style={styles.header}>
            <IconBadge icon={icon} size={34} />
            <AppText variant="subtitle" role="heading" style={styles.title}>
              {t(`${key}.title`)}
            </AppText>
          </View>
          <AppText tone="textSecondary">{t(`${key}.body`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
