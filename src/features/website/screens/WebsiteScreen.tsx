import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  QueryState,
  Screen,
  SkeletonBlock,
  SkeletonGroup,
} from '../../../components/common';
import { useProfile } from '../../../hooks/api/useProfile';
import { useWebsite } from '../../../hooks/api/useWebsite';
import { useRefresh } from '../../../hooks/useRefresh';
import type { ScreenProps } from '../../../navigation/types';
import { radii } from '../../../theme';
import { useAccountGate } from '../../auth';
import { useBrand, useSampleBrand } from '../../brand';
import { PublishActions } from '../components/PublishActions';
import { WebsiteIntroduction } from '../components/WebsiteIntroduction';
import { WebsiteOverview } from '../components/WebsiteOverview';

function WebsiteSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock height={190} borderRadius={radii.xl} />
      <SkeletonBlock height={150} borderRadius={radii.lg} />
      <SkeletonBlock height={170} borderRadius={radii.lg} />
    </SkeletonGroup>
  );
}

export default function WebsiteScreen({
  navigation,
}: ScreenProps<'Website'>): ReactElement {
  const { t } = useTranslation('website');
  const { requireBrand } = useAccountGate();
  const isBrandPending = useProfile().isPending;
  const sampleBrand = useSampleBrand();
  const brand = useBrand() ?? sampleBrand;
  const query = useWebsite();
  const refresh = useRefresh(query.refetch);

  async function openForm(): Promise<void> {
    if (await requireBrand()) {
      navigation.navigate('WebsiteForm');
    }
  }

  function renderFooter(): ReactElement | null {
    if (query.data === null) {
      return (
        <Button
          icon="globe-outline"
          label={t('introduction.action')}
          onPress={openForm}
        />
      );
    }
    return query.data?.hasUnpublishedChanges ? (
      <PublishActions website={query.data} onEdit={openForm} />
    ) : null;
  }

  return (
    <Screen title={t('title')} footer={renderFooter()} refresh={refresh}>
      {isBrandPending ? (
        <WebsiteSkeleton />
      ) : (
        <QueryState query={query} skeleton={<WebsiteSkeleton />}>
          {website =>
            website ? (
              <WebsiteOverview
                website={website}
                brand={brand}
                onEdit={openForm}
              />
            ) : (
              <WebsiteIntroduction brand={brand} />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}
