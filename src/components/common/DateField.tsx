import { format, parse } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { usePlatform } from '../../platform/context';
import { formatDate } from '../../utils/dates';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

export interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time. */
  value: string | null;
  /** Receives null only when `isOptional` is set and the user clears the field. */
  onChange: (value: string | null) => void;
  /** Where the picker opens while the field is empty. */
  initialDate?: Date;
  maximumDate?: Date;
}

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' } as const;

export function DateField({
  mode = 'date',
  value,
  onChange,
  initialDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = usePlatform().views;
  const [isOpen, setIsOpen] = useState(false);
  const date = value ? parse(value, VALUE_PATTERNS[mode], new Date()) : null;
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={date && formatDate(date, language, mode)}
        placeholder={t(mode === 'date' ? 'selectDate' : 'selectTime')}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={fieldProps.label}
          value={date ?? initialDate ?? new Date()}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={pickedDate => {
            setIsOpen(false);
            onChange(format(pickedDate, VALUE_PATTERNS[mode]));
          }}
        />
      )}
    </>
  );
}
