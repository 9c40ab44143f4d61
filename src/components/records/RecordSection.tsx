import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section, type Action } from '../common';

interface RecordSectionProps {
  title: string;
  addAction: Action;
  /** Shown with the add action while there are no rows. */
  emptyHint: string;
  children: ReactElement[];
}

/** A titled group of a client's records, with a way to add one. */
export function RecordSection({
  title,
  addAction,
  emptyHint,
  children: rows,
}: RecordSectionProps): ReactElement {
  const { t } = useTranslation();
  if (rows.length === 0) {
    return (
      <Section title={title}>
        <RowGroup>
          <ListRow
            icon="add"
            title={addAction.label}
            subtitle={emptyHint}
            onPress={addAction.onPress}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section
      title={title}
      action={{
        label: t('actions.add'),
        accessibilityLabel: addAction.label,
        onPress: addAction.onPress,
      }}
    >
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}
