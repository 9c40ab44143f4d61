import type { Occasion, Template } from '../../api/endpoints/templates';
import type { Language } from '../../i18n/languages';
import { compareText } from '../../utils/collections';
import type { CalendarDate } from '../../utils/dates';

/** Occasions from `today` on, soonest first. */
export function listUpcomingOccasions(
  occasions: readonly Occasion[],
  today: CalendarDate,
): Occasion[] {
  return occasions
    .filter(occasion => occasion.date >= today)
    .sort((first, second) => compareText(first.date, second.date));
}

/** Prefers a square image in `language`, then any image in it, then an image in any language. */
export function selectPosterTemplate(
  templates: readonly Template[],
  language: Language,
): Template | undefined {
  const images = templates.filter(template => template.mediaType === 'image');
  const translated = images.filter(template => template.language === language);
  return (
    translated.find(template => template.width === template.height) ??
    translated[0] ??
    images[0]
  );
}
