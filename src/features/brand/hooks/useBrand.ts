import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ImageLoadError } from '../../../components/capture';
import {
  loadProfile,
  useProfile,
  type Profile,
} from '../../../hooks/api/useProfile';
import { usePlatform } from '../../../platform/context';
import type { FileSystem } from '../../../platform/types';
import type { Account } from '../../../services/account';
import { DEFAULT_BRAND_COLOR } from '../../../theme';
import type { Brand } from '../brand';

function toBrand(profile: Profile, fileSystem: FileSystem): Brand {
  return {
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
  };
}

/** Null for a visitor and until the brand kit has been saved. */
export function useBrand(): Brand | null {
  const { fileSystem } = usePlatform();
  const profile = useProfile().data;
  return useMemo(
    () => (profile ? toBrand(profile, fileSystem) : null),
    [fileSystem, profile],
  );
}

/**
 * The brand kit for an export. Unlike `useBrand`, it waits for the images that a new phone is still
 * downloading, and rejects with ImageLoadError rather than leave one out.
 */
export async function loadBrand(
  account: Account,
  fileSystem: FileSystem,
): Promise<Brand> {
  await account.syncEngine.downloadProfileImages().catch((cause: unknown) => {
    throw new ImageLoadError(`Brand image is unavailable: ${String(cause)}`);
  });
  const profile = await loadProfile(account);
  if (!profile) {
    throw new Error(`Account ${account.userId} has no profile`);
  }
  return toBrand(profile, fileSystem);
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
