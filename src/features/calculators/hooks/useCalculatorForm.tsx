import type { UseQueryResult } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useFundFeeds } from '../../../hooks/api/useFunds';
import { useLanguage } from '../../../hooks/useLanguage';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import { buildFundHistory, type FundHistory } from '../formulas/navSeries';
import type {
  CalculatorContext,
  CalculatorDefinition,
} from '../model/definition';
import { evaluateCalculator, type Evaluation } from '../model/evaluate';
import type { Field, Fields } from '../model/fields';
import {
  buildInitialTexts,
  convertTexts,
  listVisibleFields,
  type InputTexts,
} from '../model/inputTexts';

export interface CalculatorForm extends Evaluation {
  control: Control<InputTexts>;
  texts: InputTexts;
  visibleFields: [string, Field][];
  /** By scheme code. */
  fundQueries: Record<string, UseQueryResult<FundHistory> | undefined>;
  /** True when any input differs from its initial value. */
  isEdited: boolean;
  resetInputs: () => void;
  /** Also carries the entered values over when the choice is a unit. */
  selectOption: (fieldName: string, value: string) => void;
}

const CalculatorFormContext = createContext<CalculatorForm | null>(null);

/** Renders its caller on every keystroke, so call it in the smallest component that shows a value. */
export function useCalculatorForm(): CalculatorForm {
  return useRequiredContext(CalculatorFormContext, 'CalculatorFormContext');
}

function listFundCodes(fields: [string, Field][], texts: InputTexts): string[] {
  const codes = fields
    .filter(([, field]) => field.kind === 'fund')
    .map(([name]) => texts[name] ?? '');
  return [...new Set(codes)].filter(Boolean);
}

interface CalculatorFormProviderProps extends PropsWithChildren {
  definition: CalculatorDefinition;
  context: CalculatorContext;
  fields: Fields;
  initialInputs: Record<string, unknown>;
}

/** Holds the inputs and their result below the screen, which a keystroke therefore does not render. */
export function CalculatorFormProvider({
  definition,
  context,
  fields,
  initialInputs,
  children,
}: CalculatorFormProviderProps): ReactElement {
  const language = useLanguage();
  const initialTexts = useMemo(
    () => buildInitialTexts(fields, initialInputs),
    [fields, initialInputs],
  );
  // A rate that arrives from the server replaces its default, but nothing that the user has edited.
  const { control, reset, formState, getValues, setValue } =
    useForm<InputTexts>({
      values: initialTexts,
      resetOptions: { keepDirtyValues: true },
    });
  const texts = useWatch({ control }) as InputTexts;

  const visibleFields = listVisibleFields(fields, texts);
  const fundCodes = listFundCodes(visibleFields, texts);
  const queries = useFundFeeds(fundCodes, buildFundHistory);
  // No calculator has more than two funds. Naming them gives the memo stable dependencies.
  const [firstHistory, secondHistory] = queries.map(query => query.data);
  const evaluation = useMemo(
    () =>
      evaluateCalculator({
        definition,
        context,
        fields,
        texts,
        language,
        fundHistories: [firstHistory, secondHistory],
      }),
    [definition, context, fields, texts, language, firstHistory, secondHistory],
  );

  const selectOption = useCallback(
    (fieldName: string, value: string) => {
      const changes = {
        ...convertTexts(fields, getValues(), fieldName, value),
        [fieldName]: value,
      };
      for (const [name, text] of Object.entries(changes)) {
        setValue(name, text, { shouldDirty: true });
      }
    },
    [fields, getValues, setValue],
  );

  const form: CalculatorForm = {
    ...evaluation,
    control,
    texts,
    visibleFields,
    fundQueries: Object.fromEntries(
      fundCodes.map((code, index) => [code, queries[index]]),
    ),
    isEdited: Object.keys(formState.dirtyFields).length > 0,
    resetInputs: () => reset(initialTexts, { keepDirtyValues: false }),
    selectOption,
  };
  return <CalculatorFormContext value={form}>{children}</CalculatorFormContext>;
}
