import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Template } from '../../../api/endpoints/templates';
import { Dropdown, FilterChips, SearchField } from '../../../components/common';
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
  searchText: string;
  language: Language | 'all';
  category: Template['category'] | 'all';
}

interface GalleryFiltersProps {
  filter: GalleryFilter;
  onChange: (filter: GalleryFilter) => void;
}

export function GalleryFilters({
  filter,
  onChange,
}: GalleryFiltersProps): ReactElement {
  const { t } = useTranslation(['posters', 'common']);
  return (
    <View style={styles.filters}>
      <View style={styles.searchRow}>
        <SearchField
          label={t('gallery.search')}
          placeholder={t('gallery.searchPlaceholder')}
          value={filter.searchText}
          onChangeText={searchText => onChange({ ...filter, searchText })}
          style={styles.search}
        />
        <Dropdown<GalleryFilter['language']>
          label={t('language')}
          width={102}
          options={[
            { value: 'all', label: t('common:all') },
            ...LANGUAGE_OPTIONS,
          ]}
          value={filter.language}
          onChange={language => onChange({ ...filter, language })}
        />
      </View>
      <FilterChips
        label={t('gallery.category')}
        options={CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
        }))}
        value={filter.category}
        onChange={category => onChange({ ...filter, category })}
      />
    </View>
  );
}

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
