import fc from 'fast-check';
import {
  amountArbitrary,
  assertProperty,
  rateArbitrary,
  yearsArbitrary,
} from '../../../../test/support/financeArbitraries';
import { calculateEmi, calculateLoanSchedule } from './loan';

const loan = { principal: 500_000, annualRatePercent: 9, monthCount: 60 };

const loanArbitrary = fc.record({
  principal: amountArbitrary,
  annualRatePercent: rateArbitrary,
  monthCount: yearsArbitrary.map(years => years * 12),
  yearlyPrepayment: fc.oneof(fc.constant(0), amountArbitrary),
});

describe('calculateEmi', () => {
  it.each([
    [loan, 10_379.18],
    [
      { principal: 5_000_000, annualRatePercent: 8.5, monthCount: 240 },
      43_391.16,
    ],
  ])('matches the published EMI for %j', (input, expectedEmi) => {
    expect(calculateEmi(input).emi).toBeCloseTo(expectedEmi, 2);
  });
});

describe('calculateLoanSchedule', () => {
  it('splits the first EMI into interest and principal', () => {
    expect(calculateLoanSchedule(loan).months[0]).toMatchObject({
      interestPaid: 3750,
      principalPaid: expect.closeTo(6629.18),
    });
  });

  it('shortens the tenure after a prepayment', () => {
    // The balance after 12 EMIs is 4,17,085; 3,17,085 needs 34.8 more EMIs.
    const { months } = calculateLoanSchedule({
      ...loan,
      singlePrepayment: { amount: 100_000, month: 12 },
    });
    expect(months).toHaveLength(47);
  });

  it('closes the loan when a prepayment exceeds the balance', () => {
    expect(
      calculateLoanSchedule({ ...loan, yearlyPrepayment: 900_000 }).years,
    ).toMatchObject([{ principalPaid: expect.closeTo(500_000), balance: 0 }]);
  });

  it('repays exactly the principal and ends at zero', () => {
    assertProperty(
      fc.property(loanArbitrary, input => {
        const { years } = calculateLoanSchedule(input);
        expect(years[years.length - 1]?.balance).toBe(0);
        expect(
          years.reduce((sum, year) => sum + year.principalPaid, 0),
        ).toBeCloseTo(input.principal, 2);
      }),
    );
  });

  it('runs for the whole tenure without a prepayment', () => {
    assertProperty(
      fc.property(loanArbitrary, input => {
        expect(
          calculateLoanSchedule({ ...input, yearlyPrepayment: 0 }).months,
        ).toHaveLength(input.monthCount);
      }),
    );
  });
});
