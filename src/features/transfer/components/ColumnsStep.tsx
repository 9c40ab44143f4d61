import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ChoiceChips,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  Section,
  Tag,
  Touchable,
} from '../../../components/common';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import type { ImportFlow, ImportSource } from '../hooks/useImportFlow';
import { abbreviateText, cleanCellText } from '../parsing/cellText';
import {
  assignColumn,
  hasRequiredColumns,
  IMPORT_FIELDS,
  type ImportField,
  type ImportTable,
} from '../parsing/importTable';
import { FieldSheet } from './FieldSheet';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

/** The columns that have any value, each with its first value. */
function listColumns({
  headers,
  rows,
}: Pick<ImportTable, 'headers' | 'rows'>): {
  index: number;
  header: string;
  example: string;
}[] {
  return headers.flatMap((header, index) => {
    const cell = rows.find(row => row.cells[index]?.trim())?.cells[index];
    return cell
      ? {
          index,
          header: abbreviateText(header),
          example: abbreviateText(cleanCellText(cell)),
        }
      : [];
  });
}

export function ColumnsStep({
  flow,
  source,
}: {
  flow: ImportFlow;
  source: ImportSource;
}): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { tables, table, dateOrder } = source;
  const { headers, rows, mapping } = table;
  const columns = useMemo(
    () => listColumns({ headers, rows }),
    [headers, rows],
  );
  const [editedColumn, setEditedColumn] = useState<{
    index: number;
    name: string;
  } | null>(null);
  const isComplete = hasRequiredColumns(mapping);

  function updateSource(changes: Partial<ImportSource>): void {
    flow.showStep({ name: 'columns', source: { ...source, ...changes } });
  }

  function getField(columnIndex: number): ImportField | null {
    return IMPORT_FIELDS.find(field => mapping[field] === columnIndex) ?? null;
  }

  return (
    <Screen
      title={t('columns.title')}
      footer={
        <Button
          label={t('common:actions.continue')}
          isDisabled={!isComplete}
          onPress={() => flow.previewSource(source)}
        />
      }
    >
      {!isComplete && (
        <Notice tone="warning" message={t('failures.missingColumns')} />
      )}
      {tables.length > 1 && (
        <Section title={t('columns.sheet')}>
          <ChoiceChips
            label={t('columns.sheet')}
            options={tables.map(({ sheetName }) => ({
              value: sheetName,
              label: sheetName ?? '',
            }))}
            value={table.sheetName}
            onChange={sheetName =>
              updateSource({
                table:
                  tables.find(other => other.sheetName === sheetName) ?? table,
              })
            }
          />
        </Section>
      )}
      <Section title={t('columns.dateOrder')}>
        <ChoiceChips
          label={t('columns.dateOrder')}
          options={DATE_ORDERS.map(value => ({
            value,
            label: t(`columns.${value}`),
          }))}
          value={dateOrder}
          onChange={value => updateSource({ dateOrder: value })}
        />
      </Section>
      <Section title={t('columns.list')}>
        <AppText variant="small" tone="textSecondary">
          {t('columns.hint')}
        </AppText>
        <RowGroup>
          {columns.map(({ index, header, example }) => {
            const name = header || t('columns.unnamed', { number: index + 1 });
            const field = getField(index);
            const fieldLabel = field
              ? t(`fields.${field}`)
              : t('columns.skipped');
            return (
              <Touchable
                key={index}
                label={joinDetails([name, fieldLabel])}
                onPress={() => setEditedColumn({ index, name })}
              >
                <ListRow
                  title={name}
                  subtitle={example}
                  trailing={
                    <View style={styles.tag}>
                      <Tag
                        label={fieldLabel}
                        accent={field ? 'emerald' : 'slate'}
                        icon={field ? 'arrow-forward' : undefined}
                      />
                    </View>
                  }
                />
              </Touchable>
            );
          })}
        </RowGroup>
      </Section>
      {editedColumn && (
        <FieldSheet
          columnName={editedColumn.name}
          field={getField(editedColumn.index)}
          onClose={() => setEditedColumn(null)}
          onSelect={field => {
            updateSource({
              table: {
                ...table,
                mapping: assignColumn(mapping, editedColumn.index, field),
              },
            });
            setEditedColumn(null);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingVertical: spacing.sm },
});
