import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Disclaimer,
  IconButton,
  ListRow,
  Sheet,
} from '../../../components/common';
import { getBadge, type CalculatorId } from '../catalog';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import { useTextFormatter } from '../hooks/useTextFormatter';

interface HelpButtonProps {
  calculatorId: CalculatorId;
}

function HelpSheet({
  calculatorId,
  onClose,
}: HelpButtonProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('calculators');
  const formatText = useTextFormatter();
  const { calculation, isEdited, resetInputs } = useCalculatorForm();
  const assumptions = calculation?.result.assumptions ?? [];
  return (
    <Sheet title={t('screen.help')} onClose={onClose}>
      <Card isPadded={false}>
        <ListRow
          {...getBadge(calculatorId)}
          title={t(`names.${calculatorId}`)}
          subtitle={t(`descriptions.${calculatorId}`)}
        />
      </Card>
      {assumptions.length > 0 && (
        <Card title={t('titles.assumptions')}>
          {assumptions.map((assumption, index) => (
            <AppText key={index}>{formatText(assumption)}</AppText>
          ))}
        </Card>
      )}
      {isEdited && (
        <Button
          variant="tinted"
          icon="refresh"
          label={t('screen.reset')}
          onPress={() => {
            resetInputs();
            onClose();
          }}
        />
      )}
      <Disclaimer />
    </Sheet>
  );
}

/** Opens the calculator's description and assumptions. */
export function HelpButton({ calculatorId }: HelpButtonProps): ReactElement {
  const { t } = useTranslation('calculators');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('screen.help')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <HelpSheet
          calculatorId={calculatorId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
