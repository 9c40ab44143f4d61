import { searchCalculators } from '../catalog';
import { findCaretIndex, regroupAmountText } from './amountText';
import { describeCalcRun } from './calcRun';
import { buildCalculatorContext, DEFAULT_TAX_SLABS } from './context';
import { listAmountStops } from './sliderStops';

describe('regroupAmountText', () => {
  it.each([
    ['groups a typed digit', '10,000', '10,0005', '1,00,005'],
    ['regroups after a deletion', '1,00,000', '1,00,00', '10,000'],
    ['groups pasted digits', '5', '2500000', '25,00,000'],
    ['keeps a decimal part', '1,000', '1,000.', '1,000.'],
    ['keeps an amount in words', '1.5 c', '1.5 cr', '1.5 cr'],
    ['keeps an ambiguous pasted comma', '10,000', '1,5', '1,5'],
  ])('%s', (_, previousText, typedText, expectedText) => {
    expect(regroupAmountText(previousText, typedText)).toBe(expectedText);
  });
});

describe('findCaretIndex', () => {
  it.each([
    [
      'follows a digit typed in the middle',
      '12,34,567',
      '12,834,567',
      '1,28,34,567',
      4,
    ],
    [
      'stays at the start when the first digit is deleted',
      '1,00,000',
      ',00,000',
      '00,000',
      0,
    ],
    ['passes a deleted comma', '12,345', '12345', '12,345', 2],
    ['stays at the end', '10,000', '10,0000', '1,00,000', 8],
  ])('%s', (_, previousText, typedText, groupedText, expectedIndex) => {
    expect(findCaretIndex(previousText, typedText, groupedText)).toBe(
      expectedIndex,
    );
  });
});

describe('listAmountStops', () => {
  it('offers only valid deposits, up to the limit', () => {
    const stops = listAmountStops(250, 150_000, 50);
    expect([stops[0], stops[stops.length - 1]]).toEqual([250, 150_000]);
    expect(stops.filter(stop => stop % 50 !== 0)).toEqual([]);
  });
});

describe('buildCalculatorContext', () => {
  it('falls back to the bundled slabs when the server has none', () => {
    expect(buildCalculatorContext('2027-01-10', []).taxSlabs).toEqual(
      DEFAULT_TAX_SLABS,
    );
  });

  it('omits a year that has only one regime', () => {
    const { taxSlabs } = buildCalculatorContext(
      '2027-01-10',
      DEFAULT_TAX_SLABS.slice(0, 3),
    );
    expect(taxSlabs.map(slab => slab.fy)).toEqual(['2024-25', '2024-25']);
  });
});

describe('describeCalcRun', () => {
  const emiFigure = {
    label: 'headlines.emi',
    value: { unit: 'rupees', amount: 10_379.18 },
  };

  it('formats saved figures in the requested language', () => {
    expect(
      describeCalcRun(
        { calcType: 'emi', outputs: { resultFigures: [emiFigure] } },
        'gu',
      ).results,
    ).toEqual([{ label: 'માસિક EMI', value: '₹10,379' }]);
  });

  it('omits figures that another version saved in an unknown form', () => {
    const resultFigures = [
      null,
      { ...emiFigure, label: 'labels.unknownKey' },
      { ...emiFigure, value: { unit: 'rupees' } },
      { ...emiFigure, value: { unit: 'dollars', amount: 5 } },
      { ...emiFigure, value: { date: '2027-01-10', style: 'quarter' } },
      { ...emiFigure, value: { date: '10 January 2027', style: 'date' } },
    ];
    expect(
      describeCalcRun(
        { calcType: 'future', outputs: { resultFigures, inputFigures: 7 } },
        'en',
      ),
    ).toEqual({ title: 'Calculation', inputs: [], results: [], chart: null });
  });
});

describe('searchCalculators', () => {
  it.each([
    ['loan', 'emi'],
    ['SUKANYA', 'girlChildScheme'],
    ['fd', 'fixedDeposit'],
    ['आयकर', 'incomeTax'],
    ['फिक्स्ड', 'fixedDeposit'],
    ['નિવૃત્તિ', 'retirement'],
    ['past sip', 'pastSip'],
  ])('ranks the right calculator first for "%s"', (query, expectedId) => {
    expect(searchCalculators(query)[0]).toBe(expectedId);
  });
});
