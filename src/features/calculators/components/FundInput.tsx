import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/common';
import { useRecentFunds } from '../hooks/useRecentItems';
import { FundPickerSheet } from './FundPickerSheet';

interface FundInputProps {
  label: string;
  /** Empty until a fund is chosen. */
  code: string;
  /** Undefined until the fund has loaded. */
  name?: string;
  error?: string;
  onChange: (code: string) => void;
}

export function FundInput({
  label,
  code,
  name,
  error,
  onChange,
}: FundInputProps): ReactElement {
  const { t } = useTranslation('calculators');
  const [recentFunds, addRecentFund] = useRecentFunds();
  const [isOpen, setIsOpen] = useState(false);
  const recentName = recentFunds.find(fund => String(fund.code) === code)?.name;
  return (
    <>
      <SelectField
        label={label}
        error={error}
        icon="search-outline"
        valueText={name ?? recentName ?? (code || null)}
        placeholder={t('funds.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FundPickerSheet
          title={t('funds.choose')}
          onClose={() => setIsOpen(false)}
          onSelect={fund => {
            setIsOpen(false);
            addRecentFund(fund);
            onChange(String(fund.code));
          }}
        />
      )}
    </>
  );
}
