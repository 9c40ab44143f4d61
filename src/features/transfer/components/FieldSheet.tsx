import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceChips,
  Section,
  Sheet,
} from '../../../components/common';
import {
  CLIENT_FIELDS,
  POLICY_FIELDS,
  type ImportField,
} from '../parsing/importTable';

interface FieldSheetProps {
  columnName: string;
  field: ImportField | null;
  onSelect: (field: ImportField | null) => void;
  onClose: () => void;
}

const FIELD_GROUPS = [
  { name: 'client', fields: CLIENT_FIELDS },
  { name: 'policy', fields: POLICY_FIELDS },
] as const;

/** Chooses what one column holds. */
export function FieldSheet({
  columnName,
  field,
  onSelect,
  onClose,
}: FieldSheetProps): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <Sheet title={t('columns.question', { columnName })} onClose={onClose}>
      {FIELD_GROUPS.map(({ name, fields }) => (
        <Section key={name} title={t(`columns.groups.${name}`)}>
          <ChoiceChips<ImportField | null>
            label={t(`columns.groups.${name}`)}
            options={fields.map(value => ({
              value,
              label: t(`fields.${value}`),
            }))}
            value={field}
            onChange={onSelect}
          />
        </Section>
      ))}
      <Button
        variant="outline"
        label={t('columns.skip')}
        onPress={() => onSelect(null)}
      />
    </Sheet>
  );
}
