import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '../../../components/common';
import { useWebsite } from '../../../hooks/api/useWebsite';
import { useLanguage } from '../../../hooks/useLanguage';
import { BrandPrompt, useBrand } from '../../brand';
import { WebsiteForm } from '../components/WebsiteForm';
import { suggestSlug } from '../slug';

export default function WebsiteFormScreen(): ReactElement {
  const { t } = useTranslation('website');
  const appLanguage = useLanguage();
  const brand = useBrand();
  const query = useWebsite();

  if (!brand || query.data === undefined) {
    return (
      <Screen kind="modal" title={t('form.title')}>
        <QueryState query={query}>{() => <BrandPrompt />}</QueryState>
      </Screen>
    );
  }
  const {
    slug = suggestSlug(brand.name, brand.phone),
    bio = '',
    planIds = [],
    language = appLanguage,
    design = 'classic',
  } = query.data ?? {};
  return (
    <WebsiteForm
      brand={brand}
      initialDraft={{ slug, bio, planIds, language, design }}
    />
  );
}
