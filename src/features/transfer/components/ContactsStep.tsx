import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Button,
  EmptyState,
  Icon,
  ListRow,
  Screen,
  SearchField,
  Touchable,
} from '../../../components/common';
import { GroupedList } from '../../../components/records';
import { useListFilter } from '../../../hooks/useDebouncedValue';
import type { PhoneContact } from '../../../platform/types';
import {
  MIN_TOUCH_SIZE,
  SCREEN_GUTTER,
  spacing,
  useTheme,
} from '../../../theme';
import { compareText } from '../../../utils/collections';
import { formatNumber } from '../../../utils/money';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { joinDetails, normalizeName } from '../../../utils/text';
import type { ContactSelection, ImportFlow } from '../hooks/useImportFlow';
import { findPhoneNumber } from '../parsing/cellText';

interface ContactEntry {
  id: string;
  name: string;
  details: string;
  searchText: string;
}

/** Leaves out contacts that cannot become clients, such as service numbers. */
function listEntries(contacts: PhoneContact[]): ContactEntry[] {
  return contacts
    .flatMap(({ id, name, phoneNumbers, city }) => {
      const phone = findPhoneNumber(phoneNumbers.join('/'));
      if (!phone || name.trim() === '') {
        return [];
      }
      return {
        id,
        name,
        details: joinDetails([formatPhoneNumber(phone), city]),
        searchText: `${normalizeName(name)} ${phone}`,
      };
    })
    .sort((first, second) => compareText(first.searchText, second.searchText));
}

function ContactRow({
  entry,
  isSelected,
  onToggle,
}: {
  entry: ContactEntry;
  isSelected: boolean;
  onToggle: () => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={joinDetails([entry.name, entry.details])}
      onPress={onToggle}
    >
      <ListRow
        leading={<Avatar name={entry.name} size={38} accent="blue" />}
        title={entry.name}
        subtitle={entry.details}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? colors.primary : colors.inputBorder}
          />
        }
      />
    </Touchable>
  );
}

export function ContactsStep({
  flow,
  selection,
}: {
  flow: ImportFlow;
  selection: ContactSelection;
}): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { contacts, selectedIds } = selection;
  const [query, setQuery] = useState('');
  const debouncedQuery = useListFilter(query);
  const allEntries = useMemo(() => listEntries(contacts), [contacts]);
  const entries = useMemo(() => {
    const words = normalizeName(debouncedQuery).split(' ');
    return allEntries.filter(entry =>
      words.every(word => entry.searchText.includes(word)),
    );
  }, [allEntries, debouncedQuery]);
  const groups = useMemo(() => [{ items: entries }], [entries]);
  const isAllSelected = entries.every(entry => selectedIds.has(entry.id));

  function setSelected(
    changedEntries: ContactEntry[],
    isSelected: boolean,
  ): void {
    const nextIds = new Set(selectedIds);
    changedEntries.forEach(({ id }) =>
      isSelected ? nextIds.add(id) : nextIds.delete(id),
    );
    flow.showStep({
      name: 'contacts',
      selection: { contacts, selectedIds: nextIds },
    });
  }

  if (allEntries.length === 0) {
    return (
      <Screen title={t('contacts.title')}>
        <EmptyState
          icon="people-outline"
          accent="blue"
          title={t('contacts.empty')}
          message={t('contacts.emptyHint')}
          action={{ label: t('contacts.useFile'), onPress: flow.openFile }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('contacts.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={selectedIds.size === 0}
          onPress={() => flow.previewContacts(selection)}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField
          label={t('contacts.search')}
          placeholder={t('contacts.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
        <View style={styles.summary}>
          <AppText
            variant="smallStrong"
            tone="textSecondary"
            aria-live="polite"
            style={styles.count}
          >
            {t('contacts.selectedCount', {
              selected: formatNumber(selectedIds.size),
              total: formatNumber(allEntries.length),
            })}
          </AppText>
          {entries.length > 0 && (
            <Button
              variant="text"
              size="small"
              label={t(
                isAllSelected ? 'contacts.selectNone' : 'contacts.selectAll',
              )}
              onPress={() => setSelected(entries, !isAllSelected)}
            />
          )}
        </View>
      </View>
      <GroupedList
        groups={groups}
        getKey={entry => entry.id}
        renderRow={entry => (
          <ContactRow
            entry={entry}
            isSelected={selectedIds.has(entry.id)}
            onToggle={() => setSelected([entry], !selectedIds.has(entry.id))}
          />
        )}
        emptyState={
          <EmptyState
            icon="search-outline"
            accent="slate"
            title={t('contacts.noMatch')}
            action={{
              label: t('common:actions.clearSearch'),
              onPress: () => setQuery(''),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  count: { flex: 1 },
});
