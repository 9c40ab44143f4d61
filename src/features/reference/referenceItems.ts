import type { TFunction } from 'i18next';
import type { Language } from '../../i18n/languages';
import { compareText } from '../../utils/collections';
import { selectByLanguage } from '../../utils/contentLanguage';
import { formatDate } from '../../utils/dates';
import { fillMessage } from '../../utils/messageTemplate';
import { joinDetails } from '../../utils/text';
import { createTextSearch } from '../../utils/textSearch';
import type { ReferenceItem } from './kinds';

type Translate = TFunction<'reference'>;

function listIdentifiers(item: ReferenceItem): (string | null)[] {
  switch (item.kind) {
    case 'plan':
      return [item.details.insurer, item.details.planNumber, item.details.uin];
    case 'form':
      return [item.details.insurer, item.details.formNumber];
    default:
      return [];
  }
}

function listDetailTexts(item: ReferenceItem): string[] {
  switch (item.kind) {
    case 'review':
      return [...item.details.strengths, ...item.details.limitations];
    case 'guide':
      return item.details.steps.flatMap(step => [step.title, step.text]);
    default:
      return [];
  }
}

/** The text under a title in a list. A message shows its body without names. */
export function getPreviewText(item: ReferenceItem): string | null {
  return item.kind === 'message'
    ? fillMessage(item.body, { recipientName: '', agentName: '' })
    : item.summary;
}

const searchReferenceItems = createTextSearch<ReferenceItem>(item => ({
  primary: [item.title, ...item.tags, ...listIdentifiers(item)],
  secondary: [
    getPreviewText(item),
    item.kind === 'message' ? null : item.body,
    ...listDetailTexts(item),
  ],
}));

/** Returns each matching item in `language`. Any translation can match, so an English word finds a Hindi page. */
export function searchTranslations<Item extends ReferenceItem>(
  translations: readonly Item[],
  searchText: string,
  language: Language,
): Item[] {
  const itemsByItemId = new Map(
    selectByLanguage(translations, language).map(item => [item.itemId, item]),
  );
  const matchingItemIds = new Set(
    searchReferenceItems(translations, searchText).map(item => item.itemId),
  );
  return [...matchingItemIds].flatMap(
    itemId => itemsByItemId.get(itemId) ?? [],
  );
}

/** A calendar date or a timestamp: the date of the reported change, else of publication. */
function getItemDate(item: ReferenceItem): string {
  return (
    (item.kind === 'article' && item.details.eventDate) || item.publishedAt
  );
}

export function sortByItemDate(
  items: readonly ReferenceItem[],
): ReferenceItem[] {
  return [...items].sort((first, second) =>
    compareText(getItemDate(second), getItemDate(first)),
  );
}

/** Returns the translated names of the filters that match `item` in the list of its kind. */
export function listFilterLabels(item: ReferenceItem, t: Translate): string[] {
  switch (item.kind) {
    case 'plan':
      return [
        item.details.insurer ?? t('anyInsurer'),
        t(`planTypes.${item.details.planType}`),
      ];
    case 'form':
      return [item.details.insurer ?? t('worksheet')];
    case 'message':
      return [t(`messageCategories.${item.details.category}`)];
    default:
      return [];
  }
}

/** A short line that identifies `item` within its kind; empty if it has none. */
export function describeItem(
  item: ReferenceItem,
  t: Translate,
  language: Language,
): string {
  if (item.kind === 'article') {
    return formatDate(getItemDate(item), language);
  }
  if (item.kind === 'circular') {
    return item.body ? t('ourSummary') : '';
  }
  const planNumber = item.kind === 'plan' && item.details.planNumber;
  const formNumber = item.kind === 'form' && item.details.formNumber;
  return joinDetails([
    ...listFilterLabels(item, t),
    planNumber && t('planNumber', { planNumber }),
    formNumber && t('formNumber', { formNumber }),
  ]);
}

/** Returns the item in `language`, else in English, else in any language. */
export function findTranslation(
  items: readonly ReferenceItem[],
  itemId: string,
  language: Language,
): ReferenceItem | undefined {
  const translations = items.filter(item => item.itemId === itemId);
  return selectByLanguage(translations, language)[0] ?? translations[0];
}
