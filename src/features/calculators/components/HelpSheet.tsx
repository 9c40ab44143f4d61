import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Disclaimer,
  ListRow,
  Sheet,
} from '../../../components/common';
import { getBadge, type CalculatorId } from '../catalog';
import { useTextFormatter } from '../hooks/useTextFormatter';
import type { DisplayText } from '../model/displayText';

interface HelpSheetProps {
  calculatorId: CalculatorId;
  assumptions: DisplayText[];
  /** Undefined while there is nothing to reset. */
  onReset?: () => void;
  onClose: () => void;
}

export function HelpSheet({
  calculatorId,
  assumptions,
  onReset,
  onClose,
}: HelpSheetProps): ReactElement {
  const { t } = useTranslation('calculators');
  const formatText = useTextFormatter();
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
      {onReset && (
        <Button
          variant="tinted"
          icon="refresh"
          label={t('screen.reset')}
          onPress={() => {
            onReset();
            onClose();
          }}
        />
      )}
      <Disclaimer />
    </Sheet>
  );
}
