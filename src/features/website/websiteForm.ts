import { array, mixed, object, string, type ObjectSchema } from 'yup';
import type { ContentOfKind } from '../../api/endpoints/content';
import type { WebsiteDesign, WebsiteDraft } from '../../api/endpoints/website';
import { i18n } from '../../i18n';
import type { Language } from '../../i18n/languages';
import { selectByLanguage } from '../../utils/contentLanguage';
import { createTextRule } from '../../utils/validation';
import { normalizeSlug, SLUG_PATTERN } from './slug';

export const MAX_BIO_LENGTH = 500;
export const MAX_PLAN_COUNT = 6;
export const WEBSITE_DESIGNS: readonly WebsiteDesign[] = [
  'classic',
  'elegant',
  'modern',
];

export type Plan = ContentOfKind<'plan'>;

export const websiteDraftSchema: ObjectSchema<WebsiteDraft> = object({
  slug: string()
    .defined()
    .transform(normalizeSlug)
    .matches(SLUG_PATTERN, () => i18n.t('website:form.slugError')),
  bio: createTextRule(MAX_BIO_LENGTH),
  planIds: array(string().defined()).max(MAX_PLAN_COUNT).defined(),
  language: mixed<Language>().defined(),
  design: mixed<WebsiteDesign>().defined(),
});

/** Returns the plans of `planIds` in `language` where translated, without the withdrawn ones. */
export function resolvePlans<
  Item extends Pick<Plan, 'id' | 'itemId' | 'language'>,
>(planIds: string[], plans: Item[], language: Language): Item[] {
  const localizedPlans = selectByLanguage(plans, language);
  return planIds.flatMap(id => {
    const plan = plans.find(candidate => candidate.id === id);
    return plan
      ? (localizedPlans.find(candidate => candidate.itemId === plan.itemId) ??
          plan)
      : [];
  });
}
