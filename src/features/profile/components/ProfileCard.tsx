import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  HeroCard,
  Notice,
  QueryState,
  SkeletonBlock,
  SkeletonGroup,
} from '../../../components/common';
import { useProfile } from '../../../hooks/api/useProfile';
import { openTab } from '../../../navigation/navigationRef';
import { useAccount } from '../../../services/account';
import { radii, useTheme } from '../../../theme';
import { useAccountGate } from '../../auth';
import { BrandPrompt, BrandStripPreview, useBrand } from '../../brand';

function VisitorState(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { requireAccount } = useAccountGate();

  async function signIn(): Promise<void> {
    if (await requireAccount()) {
      openTab('Home');
    }
  }

  return (
    <EmptyState
      isCompact
      icon="person-circle-outline"
      title={t('visitor.title')}
      message={t('visitor.message')}
    >
      <Button
        label={t('common:actions.signIn')}
        icon="log-in-outline"
        onPress={signIn}
      />
    </EmptyState>
  );
}

/** The brand kit, or the next step towards one. */
export function ProfileCard(): ReactElement {
  const { t } = useTranslation('profile');
  const { hero } = useTheme().colors;
  const navigation = useNavigation();
  const isSignedIn = useAccount() !== null;
  const profileQuery = useProfile();
  const brand = useBrand();
  return (
    <QueryState
      query={profileQuery}
      skeleton={
        <SkeletonGroup>
          <SkeletonBlock height={190} borderRadius={radii.xl} />
        </SkeletonGroup>
      }
    >
      {profile =>
        profile && brand ? (
          <>
            <HeroCard>
              <AppText variant="smallStrong" color={hero.caption}>
                {t('brandCaption')}
              </AppText>
              <BrandStripPreview brand={brand} />
              <Button
                variant="onHero"
                icon="create-outline"
                label={t('editBrand')}
                onPress={() => navigation.navigate('BrandKit')}
              />
            </HeroCard>
            {(profile.photoRejection ?? profile.logoRejection) && (
              <Notice tone="warning" message={t('imageRejected')} />
            )}
          </>
        ) : (
          <Card isPadded={false}>
            {isSignedIn ? <BrandPrompt isCompact /> : <VisitorState />}
          </Card>
        )
      }
    </QueryState>
  );
}
