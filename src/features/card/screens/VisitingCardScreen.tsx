import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  SkeletonBlock,
  SkeletonGroup,
} from '../../../components/common';
import { useProfile } from '../../../hooks/api/useProfile';
import { radii } from '../../../theme';
import { useAccountGate } from '../../auth';
import { useBrand, useSampleBrand } from '../../brand';
import { CardEditor } from '../components/CardEditor';
import { CardPreview } from '../components/CardPreview';
import { CARD_DESIGNS } from '../components/designs';

const SAMPLE_CONTACT = {
  phone: '+919876543210',
  whatsapp: '+919876543210',
  email: 'name@example.com',
};

export default function VisitingCardScreen(): ReactElement {
  const { t } = useTranslation(['card', 'brand']);
  const profileQuery = useProfile();
  const brand = useBrand();
  const sampleBrand = useSampleBrand();
  const { requireBrand } = useAccountGate();
  if (brand) {
    return <CardEditor brand={brand} />;
  }
  return (
    <Screen
      title={t('title')}
      footer={
        profileQuery.isSuccess && (
          <Button label={t('brand:prompt.action')} onPress={requireBrand} />
        )
      }
    >
      <QueryState
        query={profileQuery}
        skeleton={
          <SkeletonGroup>
            <SkeletonBlock aspectRatio={1.75} borderRadius={radii.md} />
            <SkeletonBlock height={72} />
          </SkeletonGroup>
        }
      >
        {() => (
          <>
            <CardPreview
              design={CARD_DESIGNS[0]}
              content={{
                brand: {
                  ...sampleBrand,
                  ...SAMPLE_CONTACT,
                  city: t('sampleCity'),
                },
                websiteAddress: '',
                qrValue: null,
              }}
            />
            <EmptyState
              isCompact
              icon="id-card-outline"
              title={t('brand:prompt.title')}
              message={t('brand:prompt.message')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
