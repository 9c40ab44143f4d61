import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Template } from '../../../api/endpoints/templates';
import { Dropdown, FilterChips, SearchField } from '../../../components/common';
import { useServerSearch } from '../../../hooks/useDebouncedValue';
import { LANGUAGE_OPTIONS, type Language } from '../../../i18n/languages';
import { SCREEN_GUTTER, spacing } from '../../../theme';

const CATEGORIES = [
  'all',
  'greeting',
  'marketing',
  'plan',
  'new',
  'recruitment',
  'dp',
  'cover',
  'coronavirus',
] as const;

export interface GalleryFilter {
  language: Language | 'all';
  category: Template['category'] | 'all';
}

interface GalleryFiltersProps extends GalleryFilter {
  onChange: (change: Partial<GalleryFilter>) => void;
  /** Called when typing pauses. */
  onSearch: (search: string) => void;
}

/** Holds the typed text itself, so that a keystroke does not render the grid. */
function GallerySearchField({
  onSearch,
}: Pick<GalleryFiltersProps, 'onSearch'>): ReactElement {
  const { t } = useTranslation('posters');
  const [text, setText] = useState('');
  const search = useServerSearch(text);
  useEffect(() => onSearch(search), [onSearch, search]);
  return (
    <SearchField
      label={t('gallery.search')}
      placeholder={t('gallery.searchPlaceholder')}
      value={text}
      onChangeText={setText}
      style={styles.search}
    />
  );
}

export const GalleryFilters = memo(function GalleryFiltersView({
  language,
  category,
  onChange,
  onSearch,
}: GalleryFiltersProps): ReactElement {
  const { t } = useTranslation(['posters', 'common']);
  return (
    <View style={styles.filters}>
      <View style={styles.searchRow}>
        <GallerySearchField onSearch={onSearch} />
        <Dropdown<GalleryFilter['language']>
          label={t('language')}
          width={102}
          options={[
            { value: 'all', label: t('common:all') },
            ...LANGUAGE_OPTIONS,
          ]}
          value={language}
          onChange={value => onChange({ language: value })}
        />
      </View>
      <FilterChips
        label={t('gallery.category')}
        options={CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
        }))}
        value={category}
        onChange={value => onChange({ category: value })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  filters: {
    zIndex: 1,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
    gap: spacing.xxs,
  },
  searchRow: { zIndex: 1, flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
});
