import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, HeroCard } from '../../../components/common';
import { useTheme } from '../../../theme';
import { normalizePhoneNumber } from '../../../utils/phoneNumber';
import type { Brand } from '../brand';
import type { BrandKitValues } from '../brandKitForm';
import { useSampleBrand } from '../hooks/useBrand';
import { BrandStripPreview } from './BrandStripPreview';

interface BrandKitPreviewProps extends Pick<Brand, 'photoUri' | 'logoUri'> {
  control: Control<BrandKitValues>;
}

/** The brand strip as it would be with the form's current input. */
export function BrandKitPreview({
  control,
  photoUri,
  logoUri,
}: BrandKitPreviewProps): ReactElement {
  const { t } = useTranslation('brand');
  const { hero } = useTheme().colors;
  const sampleBrand = useSampleBrand();
  const [name, designation, city, phone, color] = useWatch({
    control,
    name: ['name', 'designation', 'city', 'phone', 'brandColor'],
  });
  const brand: Brand = {
    ...sampleBrand,
    name: name.trim() || sampleBrand.name,
    designation,
    city,
    phone: normalizePhoneNumber(phone) ?? '',
    color,
    photoUri,
    logoUri,
  };
  return (
    <HeroCard>
      <AppText variant="smallStrong" color={hero.caption}>
        {t('previewCaption')}
      </AppText>
      <BrandStripPreview brand={brand} />
    </HeroCard>
  );
}
