import type { Template, TemplateFilter } from '../../api/endpoints/templates';
import { normalizeName } from '../../utils/text';

/** Applies the gallery's filter on the phone. Only the server knows which templates are `new`. */
export function filterTemplates(
  templates: readonly Template[],
  { category, language, type, search = '' }: TemplateFilter,
): Template[] {
  const searchWords = normalizeName(search).split(' ');
  return templates.filter(template => {
    const text = normalizeName([template.title, ...template.tags].join(' '));
    return (
      (!category || template.category === category) &&
      (!language || template.language === language) &&
      (!type || template.mediaType === type) &&
      searchWords.every(word => text.includes(word))
    );
  });
}
