import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText, Button, Card, Touchable } from '../../../components/common';
import { createStyles, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { useTextFormatter } from '../hooks/useTextFormatter';
import type { TableModel, TableRow } from '../model/result';
import { ResultTableRow, type TableLayout } from './ResultTableRow';
import {
  getColumnWidths,
  isLastColumnVisible,
  ROW_PADDING,
} from './tableLayout';

const COLLAPSED_ROW_COUNT = 5;

export function ResultTable({
  table,
}: {
  table: TableModel;
}): ReactElement | null {
  const { t } = useTranslation('calculators');
  const styles = useStyles();
  const formatText = useTextFormatter();
  const { width, fontScale } = useWindowDimensions();
  const [showsAllRows, setShowsAllRows] = useState(false);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const title = formatText(table.title);

  if (table.rows.length === 0) {
    return table.emptyMessage ? (
      <Card title={title}>
        <AppText variant="small" tone="textSecondary">
          {formatText(table.emptyMessage)}
        </AppText>
      </Card>
    ) : null;
  }

  const isCollapsible =
    !table.isComplete && table.rows.length > COLLAPSED_ROW_COUNT + 1;
  const rows =
    isCollapsible && !showsAllRows
      ? table.rows.slice(0, COLLAPSED_ROW_COUNT)
      : table.rows;
  const formatCells = (row: TableRow): string[] => row.cells.map(formatText);
  const rowCells = rows.map(formatCells);
  const childCells = (rows[expandedIndex ?? -1]?.listChildRows?.() ?? []).map(
    formatCells,
  );
  const columnWidths = getColumnWidths([...rowCells, ...childCells], fontScale);
  const layout: TableLayout = {
    headings: table.columns.map(formatText),
    columnWidths,
    isStacked: !isLastColumnVisible(columnWidths, width),
  };

  function renderRow(row: TableRow, index: number): ReactElement {
    const cells = rowCells[index] ?? [];
    if (!row.listChildRows) {
      return (
        <ResultTableRow
          key={index}
          cells={cells}
          layout={layout}
          kind={row.isTotal ? 'total' : 'body'}
        />
      );
    }
    const isExpanded = index === expandedIndex;
    return (
      <Fragment key={index}>
        <Touchable
          label={joinDetails(cells)}
          aria-expanded={isExpanded}
          onPress={() => setExpandedIndex(isExpanded ? null : index)}
        >
          <ResultTableRow
            cells={cells}
            layout={layout}
            kind="body"
            isExpanded={isExpanded}
          />
        </Touchable>
        {isExpanded &&
          childCells.map((child, childIndex) => (
            <ResultTableRow
              key={childIndex}
              cells={child}
              layout={layout}
              kind="child"
            />
          ))}
      </Fragment>
    );
  }

  return (
    <Card isPadded={false}>
      <AppText
        variant="bodyStrong"
        weight={700}
        role="heading"
        style={styles.title}
      >
        {title}
      </AppText>
      {layout.isStacked ? (
        rows.map(renderRow)
      ) : (
        <ScrollView
          horizontal
          tabIndex={0}
          role="region"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}
        >
          <View style={styles.grow}>
            <ResultTableRow
              cells={layout.headings}
              layout={layout}
              kind="header"
            />
            {rows.map(renderRow)}
          </View>
        </ScrollView>
      )}
      {isCollapsible && (
        <View style={styles.footer}>
          <Button
            variant="text"
            size="small"
            label={
              showsAllRows
                ? t('screen.showFewerRows')
                : t('screen.showAllRows', { rowCount: table.rows.length })
            }
            onPress={() => setShowsAllRows(!showsAllRows)}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  title: { paddingHorizontal: ROW_PADDING, paddingVertical: spacing.md },
  grow: { flexGrow: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
}));
