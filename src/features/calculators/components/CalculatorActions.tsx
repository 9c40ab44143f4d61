import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  showSaveError,
  showToast,
} from '../../../components/common';
import type { CalcRun, Client } from '../../../database/records';
import { useSaveRecord } from '../../../hooks/api/useRecords';
import { useLatest } from '../../../hooks/useLatest';
import { useAccountGate } from '../../auth';
import { ClientPickerSheet } from '../../clients';
import type { CalculatorId } from '../catalog';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import { useSharePoster } from '../hooks/useSharePoster';
import { buildCalcRunFields } from '../model/calcRun';
import type { Calculation } from '../model/evaluate';

interface CalculatorActionsProps {
  calculatorId: CalculatorId;
  /** The client whom the calculator was opened for. */
  client: Client | null;
  /** The saved calculation that was reopened. */
  calcRun: CalcRun | null;
}

interface ActionButtonsProps extends CalculatorActionsProps {
  /** A ref, so that a new result does not render the buttons. */
  calculationRef: RefObject<Calculation | null>;
  isDisabled: boolean;
}

const ActionButtons = memo(function ActionButtonsView({
  calculatorId,
  client,
  calcRun,
  calculationRef,
  isDisabled,
}: ActionButtonsProps): ReactElement {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  const { requireAccount } = useAccountGate();
  const saveCalcRun = useSaveRecord('calcRun');
  const { sharePoster, isExporting } = useSharePoster(calculatorId, client?.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function saveToClient({ id: clientId, name }: Client): void {
    const calculation = calculationRef.current;
    if (!calculation) {
      return;
    }
    saveCalcRun.mutate(
      {
        id: calcRun?.id,
        calcType: calculatorId,
        clientId,
        ...buildCalcRunFields(calculation),
      },
      {
        onSuccess() {
          const message = t('screen.saved', { name });
          if (client) {
            showToast(message);
            navigation.goBack();
          } else {
            const openClient = (): void =>
              navigation.navigate('ClientDetail', { clientId });
            showToast(message, {
              action: { label: t('screen.view'), onPress: openClient },
            });
          }
        },
        onError: showSaveError,
      },
    );
  }

  async function startSaving(): Promise<void> {
    if (client) {
      saveToClient(client);
    } else {
      setIsPickerOpen(await requireAccount());
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          label={t(
            calcRun && client ? 'screen.saveChanges' : 'screen.saveToClient',
          )}
          isDisabled={isDisabled}
          isLoading={saveCalcRun.isPending}
          onPress={startSaving}
        />
        <Button
          icon="image"
          label={t('screen.sharePoster')}
          isDisabled={isDisabled}
          isLoading={isExporting}
          onPress={() =>
            calculationRef.current && sharePoster(calculationRef.current)
          }
        />
      </ButtonRow>
      {isPickerOpen && (
        <ClientPickerSheet
          onSelect={saveToClient}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});

export function CalculatorActions(props: CalculatorActionsProps): ReactElement {
  const { calculation } = useCalculatorForm();
  const calculationRef = useLatest(calculation);
  return (
    <ActionButtons
      {...props}
      calculationRef={calculationRef}
      isDisabled={!calculation}
    />
  );
}
