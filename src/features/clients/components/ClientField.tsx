import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/common';
import { useRecord } from '../../../hooks/api/useRecords';
import { ClientPickerSheet } from './ClientPickerSheet';

interface ClientFieldProps {
  clientId: string | null;
  onChange: (clientId: string | null) => void;
}

/** An optional link to a client. */
export function ClientField({
  clientId,
  onChange,
}: ClientFieldProps): ReactElement {
  const { t } = useTranslation('clients');
  const client = useRecord('client', clientId).data;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('picker.label')}
        isOptional
        icon="person-outline"
        placeholder={t('picker.title')}
        valueText={client?.name ?? null}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <ClientPickerSheet
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
