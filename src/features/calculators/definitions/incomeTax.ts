import type { CalendarDate } from '../../../utils/dates';
import type { TaxSlab } from '../formulas/incomeTax';
import { calculateTaxReturn, type TaxReturn } from '../formulas/taxReturn';
import { defineCalculator } from '../model/definition';
import {
  toLiteral,
  toPercent,
  toPhrase,
  toQuantity,
  toRupees,
  type TextKey,
} from '../model/displayText';
import {
  createChoiceField,
  createMeasureField,
  createOptionalAmountField,
  type NumberField,
} from '../model/fields';
import type { TableModel } from '../model/result';
import { toRupeeFigure } from './resultParts';
import { CRORE, LAKH } from './sharedFields';

const DEDUCTIONS = { optionalGroup: 'tax.deductions' } as const;
const FIRST_MONTH_OF_FINANCIAL_YEAR = '04';

function selectCurrentYear(years: string[], today: CalendarDate): string {
  const startedYears = years.filter(
    year => `${year.slice(0, 4)}-${FIRST_MONTH_OF_FINANCIAL_YEAR}` <= today,
  );
  return startedYears.pop() ?? years[0] ?? '';
}

function createDeductionField(label: TextKey, sliderMax: number): NumberField {
  return createOptionalAmountField(label, 0, sliderMax, DEDUCTIONS);
}

type WorkingStep = Exclude<keyof TaxReturn, 'slabCharges'>;

/** `sign` is -1 for a step that reduces income or tax. */
const WORKING_STEPS: { step: WorkingStep; sign?: -1; isTotal?: true }[] = [
  { step: 'grossIncome' },
  { step: 'standardDeduction', sign: -1 },
  { step: 'otherDeductions', sign: -1 },
  { step: 'taxableIncome', isTotal: true },
  { step: 'slabTax' },
  { step: 'rebate', sign: -1 },
  { step: 'rebateRelief', sign: -1 },
  { step: 'surcharge' },
  { step: 'surchargeRelief', sign: -1 },
  { step: 'cess' },
  { step: 'totalTax', isTotal: true },
];

function buildWorkingTable(taxReturns: TaxReturn[]): TableModel {
  return {
    title: 'tax.working',
    columns: ['tax.step', 'tax.new', 'tax.old'],
    isComplete: true,
    rows: WORKING_STEPS.filter(
      ({ step, isTotal }) =>
        isTotal || taxReturns.some(taxReturn => taxReturn[step] > 0),
    ).map(({ step, sign = 1, isTotal }) => ({
      isTotal,
      cells: [
        `tax.steps.${step}`,
        ...taxReturns.map(taxReturn => toRupees(sign * taxReturn[step])),
      ],
    })),
  };
}

function buildSlabTable(
  title: TextKey,
  { slabCharges }: TaxReturn,
): TableModel {
  return {
    title,
    columns: ['tax.slab', 'tax.rate', 'tax.tax'],
    isComplete: true,
    rows: slabCharges.map(({ from, upTo, ratePct, tax }) => ({
      cells: [
        toPhrase(upTo === null ? 'tax.above' : 'tax.upTo', {
          amount: toQuantity('rupeesInWords', upTo ?? from),
        }),
        toPercent(ratePct),
        toRupees(tax),
      ],
    })),
  };
}

export const incomeTax = defineCalculator({
  getFields({ taxSlabs, today }) {
    const years = [...new Set(taxSlabs.map(slab => slab.fy))].sort();
    return {
      financialYear: createChoiceField(
        'tax.year',
        years.map(year => [year, toLiteral(year)] as const),
        selectCurrentYear(years, today),
      ),
      salary: createOptionalAmountField('tax.salary', 15 * LAKH, 10 * CRORE),
      otherIncome: createOptionalAmountField('tax.otherIncome', 0, 10 * CRORE),
      currentAge: createMeasureField('tax.age', 35, {
        range: { min: 18, max: 110 },
      }),
      investments: createDeductionField('tax.investments', 1.5 * LAKH),
      healthPremium: createDeductionField('tax.healthPremium', 50_000),
      parentsHealthPremium: createDeductionField(
        'tax.parentsHealthPremium',
        50_000,
      ),
      parentsAge: createChoiceField(
        'tax.parentsAge',
        [
          ['under60', 'options.under60'],
          ['senior', 'options.senior'],
        ],
        'under60',
        { ...DEDUCTIONS, isOmittedFromSummary: true },
      ),
      pensionContribution: createDeductionField(
        'tax.pensionContribution',
        50_000,
      ),
      homeLoanInterest: createDeductionField('tax.homeLoanInterest', 2 * LAKH),
      rentExemption: createDeductionField('tax.rentExemption', 10 * LAKH),
    };
  },
  calculate(
    { financialYear, currentAge, parentsAge, ...amounts },
    { taxSlabs },
  ) {
    const calculateRegime = (regime: TaxSlab['regime']): TaxReturn => {
      const taxSlab = taxSlabs.find(
        slab => slab.fy === financialYear && slab.regime === regime,
      );
      if (!taxSlab) {
        throw new Error(
          `No TaxSlab with fy ${financialYear} and regime ${regime}`,
        );
      }
      return calculateTaxReturn(
        {
          ...amounts,
          ageYears: currentAge,
          hasSeniorParents: parentsAge === 'senior',
        },
        taxSlab,
      );
    };
    const newReturn = calculateRegime('new');
    const oldReturn = calculateRegime('old');
    const taxes = [newReturn.totalTax, oldReturn.totalTax];
    const saving = oldReturn.totalTax - newReturn.totalTax;
    const savingLabel = saving > 0 ? 'tax.newSaves' : 'tax.oldSaves';
    return {
      headline:
        saving === 0
          ? toRupeeFigure('tax.sameTax', newReturn.totalTax)
          : toRupeeFigure(savingLabel, Math.abs(saving)),
      statistics: [
        toRupeeFigure('tax.newRegimeTax', newReturn.totalTax),
        toRupeeFigure('tax.oldRegimeTax', oldReturn.totalTax),
      ],
      charts: [
        {
          kind: 'bars',
          title: 'tax.steps.totalTax',
          labels: ['tax.newRegime', 'tax.oldRegime'],
          valueLabels: taxes.map(toRupees),
          series: [
            {
              label: 'tax.newRegime',
              color: 'emerald',
              values: [newReturn.totalTax, 0],
            },
            {
              label: 'tax.oldRegime',
              color: 'amber',
              values: [0, oldReturn.totalTax],
            },
          ],
        },
      ],
      tables: [
        buildWorkingTable([newReturn, oldReturn]),
        buildSlabTable('tax.newSlabs', newReturn),
        buildSlabTable('tax.oldSlabs', oldReturn),
      ],
      assumptions: [
        'notes.taxScope',
        'notes.taxDeductions',
        'notes.taxRounding',
      ],
    };
  },
});
