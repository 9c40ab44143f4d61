import fc from 'fast-check';
import { fakeFundFeed } from '../../../../dev/fake-server/fixtures/funds';
import { assertProperty } from '../../../../test/support/financeArbitraries';
import { LANGUAGES } from '../../../i18n/languages';
import { CALCULATOR_IDS, type CalculatorId } from '../catalog';
import { buildFundHistory } from '../formulas/navSeries';
import { buildCalcRunFields, describeCalcRun } from '../model/calcRun';
import { buildCalculatorContext } from '../model/context';
import { evaluateCalculator } from '../model/evaluate';
import type { Field } from '../model/fields';
import { formatText } from '../model/formatText';
import { buildInitialTexts, type InputTexts } from '../model/inputTexts';
import { DEFINITIONS } from '.';

const context = buildCalculatorContext('2027-01-10');
const fundHistories = [1, 2].map(code =>
  buildFundHistory({ ...fakeFundFeed, fund: { ...fakeFundFeed.fund, code } }),
);

function evaluateInputs(id: CalculatorId, changes: InputTexts = {}) {
  const definition = DEFINITIONS[id];
  const fields = definition.getFields(context);
  const texts = {
    ...buildInitialTexts(fields, {
      fund: 1,
      sourceFund: 2,
    }),
    ...changes,
  };
  return evaluateCalculator({
    definition,
    context,
    fields,
    texts,
    fundHistories,
    language: 'en',
  });
}

function getHeadline(id: CalculatorId, changes?: InputTexts) {
  const result = evaluateInputs(id, changes).calculation?.result;
  return result && formatText(result.headline.value, 'en');
}

function listWarnings(id: CalculatorId, changes?: InputTexts) {
  return evaluateInputs(id, changes).calculation?.result.warnings?.map(
    warning => formatText(warning, 'en'),
  );
}

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') {
    return [value];
  }
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listNumbers)
    : [];
}

function createTextArbitrary(field: Field): fc.Arbitrary<string> {
  switch (field.kind) {
    case 'number':
      return fc
        .oneof(
          fc.constantFrom(field.range.min, field.range.max),
          fc.constantFrom(...field.sliderStops),
        )
        .map(String);
    case 'choice':
      return fc.constantFrom(...field.options.map(option => option.value));
    case 'date':
      return fc.constantFrom(
        '1920-02-29',
        '2024-01-01',
        '2024-06-15',
        '2025-01-01',
        context.today,
      );
    case 'fund':
      return fc.constantFrom('1', '2');
  }
}

describe.each(CALCULATOR_IDS)('%s', id => {
  const fields = DEFINITIONS[id].getFields(context);

  it.each(LANGUAGES)('describes its saved default result in %s', language => {
    const { calculation } = evaluateInputs(id);
    const savedFields = JSON.parse(
      JSON.stringify(calculation && buildCalcRunFields(calculation)),
    );
    const description = describeCalcRun(
      { calcType: id, ...savedFields },
      language,
    );
    expect(description.results.length).toBeGreaterThanOrEqual(3);
    expect(description.chart).not.toBeNull();
    expect(JSON.stringify(description)).not.toMatch(/\{\{|NaN|undefined/);
  });

  it('gives a field error or only finite numbers over the whole input range', () => {
    const textsArbitrary = fc.record(
      Object.fromEntries(
        Object.entries(fields).map(([name, field]) => [
          name,
          createTextArbitrary(field),
        ]),
      ),
    );
    assertProperty(
      fc.property(textsArbitrary, texts => {
        const { calculation, errors } = evaluateInputs(id, texts);
        expect(calculation === null).toBe(Object.keys(errors).length > 0);
        expect(
          listNumbers(calculation?.result).filter(
            value => !Number.isFinite(value),
          ),
        ).toEqual([]);
      }),
      60,
    );
  });
});

describe('headlines', () => {
  it.each<[CalculatorId, InputTexts, string]>([
    ['sip', {}, '₹50,45,760'],
    ['sip', { monthlyAmount: '१०,०००', stepUpPercent: '' }, '₹50,45,760'],
    [
      'sip',
      { monthlyAmount: '1000 cr', annualRatePercent: '30', years: '40' },
      '₹57,575 lakh crore',
    ],
    [
      'recurringDeposit',
      { annualRatePercent: '7.5', periodUnit: 'months', months: '18' },
      '₹95,502',
    ],
    ['ppf', {}, '₹40,68,209'],
    ['ppf', { frequency: 'monthly' }, '₹39,44,599'],
    ['girlChildScheme', {}, '₹71,82,119'],
    [
      'monthlyIncomeScheme',
      { account: 'joint', principal: '15 lakh' },
      '₹9,250',
    ],
    ['shortTermGoal', { savedNow: '1 cr' }, '₹0'],
    ['investmentWithdrawal', { monthlyWithdrawal: '100' }, 'Over 100 years'],
    ['bmi', { heightUnit: 'imperial', feet: '6', inches: '' }, '20.3'],
    ['age', {}, '36 years 6 months 26 days'],
    [
      'allInOne',
      { unknown: 'monthCount', futureValue: '1,10,000' },
      '2 months',
    ],
    ['incomeTax', { salary: '12,85,000' }, '₹1,79,920'],
    ['pastSip', {}, '₹1,44,000'],
    ['navViewer', { asOfDate: '2024-06-15' }, '₹10'],
  ])('%s with %j is %s', (id, changes, expectedHeadline) => {
    expect(getHeadline(id, changes)).toBe(expectedHeadline);
  });
});

describe('invalid input', () => {
  it.each<[CalculatorId, string, string, string]>([
    ['sip', 'annualRatePercent', '45', 'Enter a value from 0.1 to 30'],
    ['sip', 'monthlyAmount', '12abc', 'Enter a number'],
    ['sip', 'monthlyAmount', '', 'Fill this in'],
    ['sip', 'years', '41', 'Enter a value from 1 to 40'],
    ['sip', 'years', '2.5', 'Enter a whole number'],
    ['ppf', 'yearly', '1,50,050', 'Enter a value from ₹500 to ₹1,50,000'],
    ['ppf', 'yearly', '1,025', 'Enter a multiple of ₹50'],
    ['ppf', 'years', '17', 'Enter a multiple of 5 years'],
    ['girlChildScheme', 'childAge', '10', 'Enter a value from 0 to 9'],
    [
      'monthlyIncomeScheme',
      'principal',
      '10 lakh',
      'A single account holds at most ₹9,00,000',
    ],
    ['retirement', 'retirementAge', '35', 'Enter an age above 35'],
    ['delayCost', 'delayYearCount', '20', 'Enter less than the whole period'],
    ['age', 'birthDate', '2027-01-11', 'Choose today or an earlier date'],
    ['incomeTax', 'financialYear', '2019-20', 'Fill this in'],
    ['pastStp', 'fund', '2', 'Choose a different fund to transfer to'],
  ])('%s rejects %s "%s" at that field', (id, name, text, expectedMessage) => {
    expect(evaluateInputs(id, { [name]: text })).toEqual({
      errors: { [name]: expectedMessage },
      calculation: null,
    });
  });

  it('ignores a field that is hidden', () => {
    expect(evaluateInputs('emi', { months: 'invalid' }).errors).toEqual({});
  });
});

describe('warnings', () => {
  it('names the illustration limit above 13 %', () => {
    expect(listWarnings('sip', { annualRatePercent: '13.1' })).toEqual([
      'This rate exceeds the mutual fund industry’s illustration limit of 13%.',
    ]);
  });

  it.each([
    ['sip', '13'],
    ['emi', '18'],
  ] as const)('%s has none at %s %%', (id, annualRatePercent) => {
    expect(listWarnings(id, { annualRatePercent })).toEqual([]);
  });

  it('says when the NAVs cover less than the chosen dates', () => {
    expect(listWarnings('pastSip')).toEqual([
      'NAVs begin on 1 Jan 2024, so the calculation starts there.',
      'The last NAV is of 1 Jan 2025, so the calculation ends there.',
    ]);
  });
});
