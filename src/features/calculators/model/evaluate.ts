import { ValidationError } from 'yup';
import type { Language } from '../../../i18n/languages';
import { FUND_ILLUSTRATION_LIMIT_PERCENT } from '../../../utils/finance';
import type { FundHistory } from '../formulas/navSeries';
import type { CalculatorContext, CalculatorDefinition } from './definition';
import {
  toDate,
  toLiteral,
  toPercent,
  toPhrase,
  toQuantity,
  type DisplayText,
} from './displayText';
import {
  createChoiceRule,
  createDateRule,
  createNumberRule,
} from './fieldRules';
import type { Field, Fields, FieldValue } from './fields';
import { formatText } from './formatText';
import { listVisibleFields, type InputTexts } from './inputTexts';
import type { CalculatorResult, Figure } from './result';

type Value = FieldValue<Field>;

export interface Calculation {
  /** The visible fields, in the form that `buildInitialTexts` restores. */
  inputs: Record<string, number | string>;
  inputFigures: Figure[];
  result: CalculatorResult;
}

export interface Evaluation {
  /** The message of each invalid field. */
  errors: Record<string, string>;
  /** Null while a field is invalid, or a fund is not chosen or not loaded. */
  calculation: Calculation | null;
}

interface EvaluationRequest {
  definition: CalculatorDefinition;
  context: CalculatorContext;
  /** The definition's fields in `context`. */
  fields: Fields;
  texts: InputTexts;
  /** The chosen funds; undefined for one that has not loaded. */
  fundHistories?: (FundHistory | undefined)[];
  language: Language;
}

/** Throws a ValidationError for invalid text. Returns undefined for a fund without a loaded history. */
function parseField(
  field: Field,
  text: string,
  { fundHistories, language }: EvaluationRequest,
): Value | undefined {
  switch (field.kind) {
    case 'number':
      return createNumberRule(field, language).validateSync(
        field.range.min === 0 && !text.trim() ? '0' : text,
      );
    case 'choice':
      return createChoiceRule(field).validateSync(text);
    case 'date':
      return createDateRule(field, language).validateSync(text);
    case 'fund':
      return fundHistories?.find(
        history => String(history?.fund.code) === text,
      );
  }
}

/** Returns null for an input that a summary omits. */
function describeValue(field: Field, value: Value): DisplayText | null {
  if (typeof value === 'object') {
    return toLiteral(value.fund.name);
  }
  if (field.kind === 'number') {
    return value === 0 ? null : toQuantity(field.unit, Number(value));
  }
  if (field.kind === 'choice') {
    const option = field.options.find(candidate => candidate.value === value);
    return option && !field.isOmittedFromSummary ? option.label : null;
  }
  return toDate(String(value));
}

interface ParsedField {
  name: string;
  field: Field;
  value: Value;
}

function listInputFigures(parsedFields: ParsedField[]): Figure[] {
  const isGroupUsed = ({ optionalGroup }: Field): boolean =>
    parsedFields.some(
      ({ field, value }) =>
        field.optionalGroup === optionalGroup &&
        field.kind === 'number' &&
        field.range.min === 0 &&
        value !== 0,
    );
  return parsedFields.flatMap(({ field, value }) => {
    const text = describeValue(field, value);
    return text && (!field.optionalGroup || isGroupUsed(field))
      ? [{ label: field.label, value: text }]
      : [];
  });
}

function listLimitWarnings(parsedFields: ParsedField[]): DisplayText[] {
  const limit = FUND_ILLUSTRATION_LIMIT_PERCENT;
  const exceedsLimit = parsedFields.some(
    ({ field, value }) =>
      field.kind === 'number' && field.isFundReturn && Number(value) > limit,
  );
  return exceedsLimit
    ? [toPhrase('warnings.illustrationLimit', { limit: toPercent(limit) })]
    : [];
}

/** Validates and calculates in one synchronous step, so a result never outlives its inputs. */
export function evaluateCalculator(request: EvaluationRequest): Evaluation {
  const { definition, context, fields, texts, language } = request;
  const visibleFields = listVisibleFields(fields, texts);
  const errors: Evaluation['errors'] = {};
  const parsedFields: ParsedField[] = [];

  for (const [name, field] of visibleFields) {
    try {
      const value = parseField(field, texts[name] ?? '', request);
      if (value !== undefined) {
        parsedFields.push({ name, field, value });
      }
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      errors[name] = error.message;
    }
  }
  if (parsedFields.length < visibleFields.length) {
    return { errors, calculation: null };
  }

  const values: Record<string, Value> = {};
  const inputs: Calculation['inputs'] = {};
  for (const [name, field] of Object.entries(fields)) {
    if (field.kind !== 'fund') {
      values[name] = field.defaultValue;
    }
  }
  for (const { name, value } of parsedFields) {
    values[name] = value;
    inputs[name] = typeof value === 'object' ? value.fund.code : value;
  }

  const outcome = definition.calculate(values, context);
  if ('fieldName' in outcome) {
    const message = formatText(outcome.message, language);
    return { errors: { [outcome.fieldName]: message }, calculation: null };
  }
  const warnings = [
    ...listLimitWarnings(parsedFields),
    ...(outcome.warnings ?? []),
  ];
  return {
    errors,
    calculation: {
      inputs,
      inputFigures: listInputFigures(parsedFields),
      result: { ...outcome, warnings },
    },
  };
}
