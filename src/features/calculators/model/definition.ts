import type { Schemas } from '../../../api/types';
import type { CalendarDate } from '../../../utils/dates';
import type { Fields, FieldValues } from './fields';
import type { CalculatorResult, InputError } from './result';

export type SchemeRate = Schemas['SchemeRate'];

/** What a calculator knows besides its inputs. */
export interface CalculatorContext {
  today: CalendarDate;
  /** Every year has both regimes. */
  taxSlabs: Schemas['TaxSlab'][];
  schemeRates: Record<SchemeRate['scheme'], SchemeRate>;
}

export interface CalculatorDefinition<F extends Fields = Fields> {
  /** Its poster carries the distributor's identity and the prescribed risk warning. */
  isFundMaterial?: boolean;
  /** In display order. */
  getFields(context: CalculatorContext): F;
  /** Runs only when every visible field is valid. A hidden field has its default value. */
  calculate(
    values: FieldValues<F>,
    context: CalculatorContext,
  ): CalculatorResult | InputError<NoInfer<keyof F>>;
}

/** Infers the type of the values in `calculate` from the fields. */
export function defineCalculator<F extends Fields>(
  definition: CalculatorDefinition<F>,
): CalculatorDefinition {
  // `evaluateCalculator` parses each value with the field that it was declared by.
  return definition as unknown as CalculatorDefinition;
}
