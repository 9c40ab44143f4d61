import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ScrollRow } from '../../../components/common';
import { listByFrequency } from '../../../utils/collections';
import { PIPELINE_STAGES } from '../clientSchema';
import type { ClientFilter, SearchIndex } from '../clientSearch';

interface ClientFilterChipsProps extends Required<
  Pick<ClientFilter, 'stage' | 'tag'>
> {
  index: SearchIndex;
  onChange: (change: Partial<ClientFilter>) => void;
}

/** One stage and one tag. Memoised, so that typing in the search field does not render it. */
export const ClientFilterChips = memo(function ClientFilterChipsContent({
  index,
  stage,
  tag,
  onChange,
}: ClientFilterChipsProps): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const tags = useMemo(
    () => listByFrequency(index.flatMap(entry => entry.client.tags)),
    [index],
  );
  // A selected tag stays visible after its last use is removed, so that it can be deselected.
  const visibleTags = tag && !tags.includes(tag) ? [tag, ...tags] : tags;
  return (
    <ScrollRow>
      {[null, ...PIPELINE_STAGES].map(option => (
        <Chip
          key={option ?? 'all'}
          label={option ? t(`stageFilters.${option}`) : t('common:all')}
          isSelected={option === stage}
          onPress={() => onChange({ stage: option })}
        />
      ))}
      {visibleTags.map(option => (
        <Chip
          key={option}
          role="checkbox"
          icon="pricetag-outline"
          label={option}
          isSelected={option === tag}
          onPress={() => onChange({ tag: option === tag ? null : option })}
        />
      ))}
    </ScrollRow>
  );
});
