import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListRow, RowGroup } from '../../../components/common';
import { createStyles, radii, spacing } from '../../../theme';
import type { Brand } from '../../brand';
import { DesignThumbnail } from './DesignThumbnail';

const BENEFITS = [
  { key: 'enquiries', icon: 'person-add-outline', accent: 'emerald' },
  { key: 'contact', icon: 'logo-whatsapp', accent: 'blue' },
  { key: 'card', icon: 'qr-code-outline', accent: 'violet' },
] as const;

export function WebsiteIntroduction({ brand }: { brand: Brand }): ReactElement {
  const { t } = useTranslation('website');
  const styles = useStyles();
  return (
    <>
      <View style={styles.thumbnailRow}>
        <View style={[styles.page, styles.sidePage]}>
          <DesignThumbnail design="elegant" brand={brand} />
        </View>
        <View style={[styles.page, styles.centerPage]}>
          <DesignThumbnail design="classic" brand={brand} />
        </View>
        <View style={[styles.page, styles.sidePage]}>
          <DesignThumbnail design="modern" brand={brand} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {t('introduction.title')}
        </AppText>
        <AppText tone="textSecondary" align="center">
          {t('introduction.message')}
        </AppText>
      </View>
      <RowGroup>
        {BENEFITS.map(({ key, icon, accent }) => (
          <ListRow
            key={key}
            icon={icon}
            accent={accent}
            title={t(`introduction.${key}.title`)}
            subtitle={t(`introduction.${key}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = createStyles(colors => ({
  thumbnailRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.xl,
    backgroundColor: colors.primaryTint,
  },
  page: {
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.xs + 1,
  },
  sidePage: { flex: 3 },
  centerPage: { flex: 4 },
  texts: { gap: spacing.xs },
}));
