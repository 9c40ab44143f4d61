import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  HeroCard,
  Notice,
  QueryState,
  SkeletonBlock,
  SkeletonGroup,
} from '../../../components/common';
import { useProfile } from '../../../hooks/api/useProfile';
import { openTab } from '../../../navigation/navigationRef';
import { useAccount } from '../../../services/account';
import { radii, spacing, useTheme } from '../../../theme';
import { useAccountGate } from '../../auth';
import {
  BrandPrompt,
  BrandStripPreview,
  useBrand,
  useSampleBrand,
  type Brand,
} from '../../brand';

function VisitorCard(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { hero } = useTheme().colors;
  const sampleBrand = useSampleBrand();
  const { requireAccount } = useAccountGate();

  async function signIn(): Promise<void> {
    if (await requireAccount()) {
      openTab('Home');
    }
  }

  return (
    <HeroCard>
      <View>
        <AppText variant="title" role="heading" color={hero.text}>
          {t('visitor.title')}
        </AppText>
        <AppText variant="small" color={hero.caption}>
          {t('visitor.message')}
        </AppText>
      </View>
      <BrandStripPreview brand={sampleBrand} />
      <Button
        variant="onHero"
        label={t('common:actions.signIn')}
        icon="log-in-outline"
        onPress={signIn}
      />
    </HeroCard>
  );
}

function BrandCard({ brand }: { brand: Brand }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { hero } = useTheme().colors;
  const navigation = useNavigation();
  return (
    <HeroCard style={styles.brandCard}>
      <View style={styles.header}>
        <AppText
          variant="bodyStrong"
          role="heading"
          color={hero.text}
          style={styles.title}
        >
          {t('brandCaption')}
        </AppText>
        <Button
          variant="onHero"
          size="small"
          icon="create-outline"
          label={t('common:actions.edit')}
          accessibilityLabel={t('editBrand')}
          onPress={() => navigation.navigate('BrandKit')}
        />
      </View>
      <BrandStripPreview brand={brand} />
    </HeroCard>
  );
}

/** The brand kit, or the next step towards one. */
export function ProfileCard(): ReactElement {
  const { t } = useTranslation('profile');
  const isSignedIn = useAccount() !== null;
  const profileQuery = useProfile();
  const brand = useBrand();
  if (!isSignedIn) {
    return <VisitorCard />;
  }
  return (
    <QueryState
      query={profileQuery}
      skeleton={
        <SkeletonGroup>
          <SkeletonBlock height={146} borderRadius={radii.xl} />
        </SkeletonGroup>
      }
    >
      {profile =>
        profile && brand ? (
          <>
            <BrandCard brand={brand} />
            {(profile.photoRejection ?? profile.logoRejection) && (
              <Notice tone="warning" message={t('imageRejected')} />
            )}
          </>
        ) : (
          <Card isPadded={false}>
            <BrandPrompt isCompact />
          </Card>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  brandCard: { paddingTop: spacing.sm, gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
