import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclaimer, Screen } from '../../../components/common';
import { CalculatorSearch } from '../components/CalculatorSearch';
import { useCalculatorContext } from '../hooks/useCalculatorContext';

export default function CalculatorsScreen(): ReactElement {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  // Fetches the current rates before a calculator opens.
  useCalculatorContext();
  return (
    <Screen kind="tab" title={t('list.title')}>
      <CalculatorSearch
        onSelect={calculatorId =>
          navigation.navigate('Calculator', { calculatorId })
        }
      />
      <Disclaimer />
    </Screen>
  );
}
