import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Website } from '../../../api/endpoints/website';
import {
  Button,
  ListRow,
  Notice,
  RowGroup,
  showRequestError,
  useConfirmation,
} from '../../../components/common';
import { useUnpublishWebsite } from '../../../hooks/api/useWebsite';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { useIsOnline } from '../../../store/connectionStore';
import { joinDetails } from '../../../utils/text';
import type { Brand } from '../../brand';
import { useShareActions } from '../../share';
import { useWebsiteLinks } from '../hooks/useWebsiteLinks';
import { QrCodeCard } from './QrCodeCard';
import { WebsiteHero } from './WebsiteHero';

interface WebsiteOverviewProps {
  website: Website;
  brand: Brand;
  onEdit: () => void;
}

function UnpublishButton(): ReactElement {
  const { t } = useTranslation('website');
  const confirm = useConfirmation();
  const isOnline = useIsOnline();
  const unpublish = useUnpublishWebsite();

  async function requestUnpublish(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'eye-off-outline',
      title: t('unpublish.title'),
      message: t('unpublish.message'),
      confirmLabel: t('unpublish.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unpublish.mutate(undefined, {
        onError: showRequestError,
      });
    }
  }

  return (
    <Button
      variant="dangerTinted"
      icon="eye-off-outline"
      label={t('unpublish.action')}
      onPress={requestUnpublish}
      isLoading={unpublish.isPending}
      isDisabled={!isOnline}
    />
  );
}

export function WebsiteOverview({
  website,
  brand,
  onEdit,
}: WebsiteOverviewProps): ReactElement {
  const { t } = useTranslation('website');
  const navigation = useNavigation();
  const { copyText } = useShareActions();
  const { openPage } = useWebsiteLinks();
  const { publicUrl, design, language, planIds } = website;
  return (
    <>
      <WebsiteHero website={website} brand={brand} />
      {publicUrl !== null && website.hasUnpublishedChanges && (
        <Notice message={t('unpublishedChanges')} />
      )}
      {website.hasUnpublishedChanges && (
        <Notice tone="warning" message={t('approvalNote')} />
      )}
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={t('rows.edit')}
          subtitle={joinDetails([
            t(`designs.${design}`),
            LANGUAGE_NAMES[language],
            t('rows.planCount', { count: planIds.length }),
          ])}
          onPress={onEdit}
        />
        <ListRow
          icon="id-card-outline"
          accent="violet"
          title={t('rows.brandKit')}
          subtitle={t('rows.brandKitHint')}
          onPress={() => navigation.navigate('BrandKit')}
        />
        {publicUrl !== null && (
          <ListRow
            icon="open-outline"
            accent="blue"
            title={t('rows.open')}
            onPress={() => openPage(publicUrl)}
          />
        )}
        {publicUrl !== null && (
          <ListRow
            icon="link-outline"
            accent="cyan"
            title={t('rows.copy')}
            onPress={() => copyText(publicUrl)}
          />
        )}
      </RowGroup>
      {publicUrl !== null && <QrCodeCard url={publicUrl} brand={brand} />}
      <Notice message={t('enquiryHint')} />
      {publicUrl !== null && <UnpublishButton />}
    </>
  );
}
