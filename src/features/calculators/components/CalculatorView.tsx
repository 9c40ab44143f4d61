import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Screen } from '../../../components/common';
import type { CalcRun, Client } from '../../../database/records';
import { usePlatform } from '../../../platform/context';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import type { CalculatorId } from '../catalog';
import { DEFINITIONS } from '../definitions';
import { useCalculatorContext } from '../hooks/useCalculatorContext';
import { CalculatorFormProvider } from '../hooks/useCalculatorForm';
import { useInitialInputs } from '../hooks/useInitialInputs';
import { CalculatorActions } from './CalculatorActions';
import { FieldList } from './FieldList';
import { FinePrint } from './FinePrint';
import { FundFeedGate } from './FundFeedGate';
import { HelpButton } from './HelpButton';
import { PinnedResult } from './PinnedResult';
import { ResultDetails } from './ResultDetails';
import { ResultSummary } from './ResultSummary';

/** The scroll offset at which the headline of the result card has left the screen, at the normal font size. */
const PINNED_RESULT_OFFSET = 90;

interface CalculatorViewProps {
  calculatorId: CalculatorId;
  client: Client | null;
  calcRun: CalcRun | null;
}

export function CalculatorView({
  calculatorId,
  client,
  calcRun,
}: CalculatorViewProps): ReactElement {
  const { t } = useTranslation('calculators');
  const { InputScrollView } = usePlatform().views;
  const { fontScale } = useWindowDimensions();
  const definition = DEFINITIONS[calculatorId];
  const context = useCalculatorContext();
  const fields = useMemo(
    () => definition.getFields(context),
    [definition, context],
  );
  const initialInputs = useInitialInputs(client, calcRun);
  const [isResultPinned, setIsResultPinned] = useState(false);
  const isFundTool = Object.values(fields).some(({ kind }) => kind === 'fund');
  const name = t(`names.${calculatorId}`);
  const title = isFundTool ? name : t('screen.title', { name });

  const screen = (
    <Screen
      title={joinDetails([title, client?.name])}
      isScrollable={false}
      headerActions={<HelpButton calculatorId={calculatorId} />}
      footer={
        <CalculatorActions
          calculatorId={calculatorId}
          client={client}
          calcRun={calcRun}
        />
      }
    >
      <InputScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        scrollEventThrottle={50}
        onScroll={event =>
          setIsResultPinned(
            event.nativeEvent.contentOffset.y >
              PINNED_RESULT_OFFSET * fontScale,
          )
        }
      >
        <ResultSummary />
        <FieldList />
        <ResultDetails />
        <FinePrint definition={definition} />
      </InputScrollView>
      {isResultPinned && <PinnedResult />}
    </Screen>
  );

  return (
    <CalculatorFormProvider
      definition={definition}
      context={context}
      fields={fields}
      initialInputs={initialInputs}
    >
      {isFundTool ? (
        <FundFeedGate title={title}>{screen}</FundFeedGate>
      ) : (
        screen
      )}
    </CalculatorFormProvider>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_GUTTER, gap: spacing.md },
});
