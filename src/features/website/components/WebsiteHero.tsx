import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Website } from '../../../api/endpoints/website';
import {
  AppText,
  Button,
  HeroCard,
  HeroStatistics,
  Icon,
} from '../../../components/common';
import { i18n } from '../../../i18n';
import { spacing, useTheme } from '../../../theme';
import { formatNumber } from '../../../utils/money';
import type { Brand } from '../../brand';
import { useShareActions } from '../../share';
import { formatWebsiteAddress } from '../slug';
import { DesignThumbnail } from './DesignThumbnail';

export function WebsiteHero({
  website,
  brand,
}: {
  website: Website;
  brand: Brand;
}): ReactElement {
  const { t } = useTranslation('website');
  const { hero } = useTheme().colors;
  const { shareText } = useShareActions();
  const { publicUrl, visitCount, enquiryCount } = website;

  function shareAddress(url: string): void {
    const text = i18n.getFixedT(website.language, 'website')('shareMessage', {
      name: brand.name,
      url,
    });
    shareText({ text });
  }

  return (
    <HeroCard>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <View style={styles.state}>
            <Icon
              name={publicUrl ? 'radio-button-on' : 'lock-closed'}
              size={14}
              color={hero.caption}
            />
            <AppText variant="smallStrong" color={hero.caption}>
              {t(`states.${website.state}`)}
            </AppText>
          </View>
          <AppText
            variant="title"
            color={hero.text}
            maxFontSizeMultiplier={1.4}
          >
            {publicUrl?.split('/').pop() ?? website.slug}
          </AppText>
          <AppText variant="small" color={hero.caption} selectable>
            {publicUrl ? formatWebsiteAddress(publicUrl) : t('draftHint')}
          </AppText>
        </View>
        <View style={styles.thumbnail}>
          <DesignThumbnail design={website.design} brand={brand} />
        </View>
      </View>
      {(publicUrl !== null || visitCount > 0) && (
        <HeroStatistics
          statistics={[
            { label: t('visits'), value: formatNumber(visitCount) },
            { label: t('enquiries'), value: formatNumber(enquiryCount) },
          ]}
        />
      )}
      {publicUrl !== null && (
        <Button
          variant="onHero"
          icon="share-social"
          label={t('share')}
          onPress={() => shareAddress(publicUrl)}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  thumbnail: { width: 76 },
});
