import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dropdown, SearchField } from '../../../components/common';
import { LANGUAGE_OPTIONS } from '../../../i18n/languages';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { useContentLanguage } from '../hooks/useReferencePreferences';

interface ReferenceSearchBarProps extends PropsWithChildren {
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
}

/** The search field and the language filter, with `children` below them. */
export function ReferenceSearchBar({
  searchText,
  onChangeSearchText,
  children,
}: ReferenceSearchBarProps): ReactElement {
  const { t } = useTranslation('reference');
  const [language, setLanguage] = useContentLanguage();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField
            label={t('search')}
            value={searchText}
            onChangeText={onChangeSearchText}
          />
        </View>
        <Dropdown
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
          width={112}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
    zIndex: 1,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    zIndex: 1,
  },
  search: { flex: 1 },
});
