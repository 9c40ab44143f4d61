import { useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../../../api/client';
import type { Template } from '../../../api/endpoints/templates';
import { getTemplateOptions } from '../../../hooks/api/useTemplates';
import type { Language } from '../../../i18n/languages';

/** Finds a template's design in each language. `template` stands in for one that is missing or cannot be fetched. */
export function useTemplateTranslator(): (
  template: Template,
) => Promise<Record<Language, Template>> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return async template => {
    const fetchTranslation = async (language: Language): Promise<Template> =>
      language === template.language
        ? template
        : queryClient
            .fetchQuery(
              getTemplateOptions(apiClient, `${template.designId}-${language}`),
            )
            .catch(() => template);
    const [en, hi, gu] = await Promise.all([
      fetchTranslation('en'),
      fetchTranslation('hi'),
      fetchTranslation('gu'),
    ]);
    return { en, hi, gu };
  };
}
