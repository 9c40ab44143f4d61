import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Notice, Screen } from '../../../components/common';
import type { CalcRun, Client } from '../../../database/records';
import { usePlatform } from '../../../platform/context';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import type { CalculatorId } from '../catalog';
import { DEFINITIONS } from '../definitions';
import { useCalculatorForm } from '../hooks/useCalculatorForm';
import { useInitialInputs } from '../hooks/useInitialInputs';
import { useTextFormatter } from '../hooks/useTextFormatter';
import { CalculatorActions } from './CalculatorActions';
import { FieldList } from './FieldList';
import { FinePrint } from './FinePrint';
import { FundFeedGate } from './FundFeedGate';
import { HelpSheet } from './HelpSheet';
import { PinnedResult } from './PinnedResult';
import { ResultDetails } from './ResultDetails';
import { ResultSummary } from './ResultSummary';

/** The scroll offset at which the headline of the result card has left the screen. */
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
  const formatText = useTextFormatter();
  const definition = DEFINITIONS[calculatorId];
  const form = useCalculatorForm(definition, useInitialInputs(client, calcRun));
  const result = form.calculation?.result;
  // Charts and tables may lag a frame behind a dragged slider; the result card does not.
  const deferredResult = useDeferredValue(result);
  const [isResultPinned, setIsResultPinned] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const name = t(`names.${calculatorId}`);
  const title = form.hasFundFields ? name : t('screen.title', { name });
  const assumptions = result?.assumptions ?? [];

  const screen = (
    <Screen
      title={joinDetails([title, client?.name])}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="help-circle-outline"
          label={t('screen.help')}
          onPress={() => setIsHelpOpen(true)}
        />
      }
      footer={
        <CalculatorActions
          calculatorId={calculatorId}
          calculation={form.calculation}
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
            event.nativeEvent.contentOffset.y > PINNED_RESULT_OFFSET,
          )
        }
      >
        <ResultSummary form={form} />
        <FieldList form={form} />
        {result?.warnings?.map((warning, index) => (
          <Notice key={index} tone="warning" message={formatText(warning)} />
        ))}
        {result && <ResultDetails result={deferredResult ?? result} />}
        <FinePrint definition={definition} assumptions={assumptions} />
      </InputScrollView>
      {isResultPinned && result && (
        <PinnedResult
          label={formatText(result.headline.label)}
          value={formatText(result.headline.value)}
        />
      )}
      {isHelpOpen && (
        <HelpSheet
          calculatorId={calculatorId}
          assumptions={assumptions}
          onReset={form.isEdited ? form.resetInputs : undefined}
          onClose={() => setIsHelpOpen(false)}
        />
      )}
    </Screen>
  );

  return form.hasFundFields ? (
    <FundFeedGate
      title={title}
      hasKnownFund={Object.keys(form.fundQueries).length > 0}
    >
      {screen}
    </FundFeedGate>
  ) : (
    screen
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_GUTTER, gap: spacing.md },
});
