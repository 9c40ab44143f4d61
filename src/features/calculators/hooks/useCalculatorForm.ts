import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useFundFeeds } from '../../../hooks/api/useFunds';
import { useLanguage } from '../../../hooks/useLanguage';
import { buildFundHistory, type FundHistory } from '../formulas/navSeries';
import type { CalculatorDefinition } from '../model/definition';
import { evaluateCalculator, type Evaluation } from '../model/evaluate';
import type { Field } from '../model/fields';
import {
  buildInitialTexts,
  listVisibleFields,
  type InputTexts,
} from '../model/inputTexts';
import { useCalculatorContext } from './useCalculatorContext';

export interface CalculatorForm extends Evaluation {
  control: Control<InputTexts>;
  texts: InputTexts;
  visibleFields: [string, Field][];
  hasFundFields: boolean;
  /** By scheme code. */
  fundQueries: Record<string, UseQueryResult<FundHistory> | undefined>;
  /** True when any input differs from its initial value. */
  isEdited: boolean;
  resetInputs: () => void;
}

function listFundCodes(
  fundFields: [string, Field][],
  texts: InputTexts,
): string[] {
  return [...new Set(fundFields.map(([name]) => texts[name] ?? ''))].filter(
    Boolean,
  );
}

export function useCalculatorForm(
  definition: CalculatorDefinition,
  initialInputs: Record<string, unknown>,
): CalculatorForm {
  const language = useLanguage();
  const context = useCalculatorContext();
  const fields = useMemo(
    () => definition.getFields(context),
    [definition, context],
  );
  const initialTexts = useMemo(
    () => buildInitialTexts(fields, initialInputs),
    [fields, initialInputs],
  );
  // A rate that arrives from the server replaces its default, but nothing that the user has edited.
  const { control, reset, formState } = useForm<InputTexts>({
    values: initialTexts,
    resetOptions: { keepDirtyValues: true },
  });
  const texts = useWatch({ control }) as InputTexts;

  const visibleFields = listVisibleFields(fields, texts);
  const fundFields = visibleFields.filter(([, field]) => field.kind === 'fund');
  const fundCodes = listFundCodes(fundFields, texts);
  const queries = useFundFeeds(fundCodes, buildFundHistory);
  // No calculator has more than two funds. Naming them gives the memo stable dependencies.
  const [firstHistory, secondHistory] = queries.map(query => query.data);
  const evaluation = useMemo(
    () =>
      evaluateCalculator({
        definition,
        context,
        texts,
        language,
        fundHistories: [firstHistory, secondHistory],
      }),
    [definition, context, texts, language, firstHistory, secondHistory],
  );

  return {
    ...evaluation,
    control,
    texts,
    visibleFields,
    hasFundFields: fundFields.length > 0,
    fundQueries: Object.fromEntries(
      fundCodes.map((code, index) => [code, queries[index]]),
    ),
    isEdited: Object.keys(formState.dirtyFields).length > 0,
    resetInputs: () => reset(initialTexts, { keepDirtyValues: false }),
  };
}
