import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/common';
import { useBankingActions } from '../hooks/useBankingActions';

interface MapSearchButtonsProps {
  /** Without it the search covers every bank. */
  bankName?: string;
  /** Without it the maps app searches near the phone. */
  areaName?: string;
}

export function MapSearchButtons({
  bankName = 'Bank',
  areaName = '',
}: MapSearchButtonsProps): ReactElement {
  const { t } = useTranslation('banking');
  const { searchMap } = useBankingActions();
  return (
    <ButtonRow>
      <Button
        label={t('map.atm')}
        icon="card-outline"
        variant="outline"
        onPress={() => searchMap(`${bankName} ATM ${areaName}`)}
      />
      <Button
        label={t('map.branch')}
        icon="location-outline"
        variant="outline"
        onPress={() => searchMap(`${bankName} branch ${areaName}`)}
      />
    </ButtonRow>
  );
}
