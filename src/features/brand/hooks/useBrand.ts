import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../hooks/api/useProfile';
import { usePlatform } from '../../../platform/context';
import { DEFAULT_BRAND_COLOR } from '../../../theme';
import type { Brand } from '../brand';

/** Null for a visitor and until the brand kit has been saved. */
export function useBrand(): Brand | null {
  const { fileSystem } = usePlatform();
  const profile = useProfile().data;
  return useMemo(
    () =>
      profile
        ? {
            name: profile.name,
            designation: profile.designation,
            city: profile.city,
            phone: profile.phone,
            whatsapp: profile.whatsapp || profile.phone,
            email: profile.email ?? '',
            agentCode: profile.agentCode ?? '',
            arn: profile.arn ?? '',
            color: profile.brandColor ?? DEFAULT_BRAND_COLOR,
            photoUri: profile.photoPath && fileSystem.getUri(profile.photoPath),
            logoUri: profile.logoPath && fileSystem.getUri(profile.logoPath),
          }
        : null,
    [fileSystem, profile],
  );
}

/** Shows where the user's details will go, before there are any. It is never exported. */
export function useSampleBrand(): Brand {
  const { t } = useTranslation('brand');
  return useMemo(
    () => ({
      name: t('sample.name'),
      designation: t('sample.designation'),
      city: '',
      phone: '',
      whatsapp: '',
      email: '',
      agentCode: '',
      arn: '',
      color: DEFAULT_BRAND_COLOR,
      photoUri: null,
      logoUri: null,
    }),
    [t],
  );
}
