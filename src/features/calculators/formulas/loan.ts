import {
  getMonthlyRate,
  getPresentAnnuityFactor,
  HALF_PAISA,
  MONTHS_PER_YEAR,
} from '../../../utils/finance';

interface LoanInput {
  principal: number;
  annualRatePercent: number;
  monthCount: number;
}

export function calculateEmi({
  principal,
  annualRatePercent,
  monthCount,
}: LoanInput): { emi: number } {
  const monthlyRate = getMonthlyRate(annualRatePercent);
  return { emi: principal / getPresentAnnuityFactor(monthlyRate, monthCount) };
}

interface LoanScheduleInput extends LoanInput {
  /** Paid after every twelfth EMI. */
  yearlyPrepayment?: number;
  /** Paid once, after the EMI of `month`. */
  singlePrepayment?: { amount: number; month: number };
}

export interface LoanPeriod {
  /** The month or year number, counted from 1. */
  period: number;
  /** Includes prepayments. */
  principalPaid: number;
  interestPaid: number;
  balance: number;
}

interface LoanSchedule {
  emi: number;
  totalInterest: number;
  interestSaved: number;
  months: LoanPeriod[];
  years: LoanPeriod[];
}

function groupByYear(months: LoanPeriod[]): LoanPeriod[] {
  const years: LoanPeriod[] = [];
  for (const month of months) {
    const yearIndex = Math.floor((month.period - 1) / MONTHS_PER_YEAR);
    const previous = years[yearIndex] ?? { principalPaid: 0, interestPaid: 0 };
    years[yearIndex] = {
      period: yearIndex + 1,
      principalPaid: previous.principalPaid + month.principalPaid,
      interestPaid: previous.interestPaid + month.interestPaid,
      balance: month.balance,
    };
  }
  return years;
}

/** Amortises a loan. A prepayment keeps the EMI and shortens the tenure. */
export function calculateLoanSchedule(input: LoanScheduleInput): LoanSchedule {
  const {
    principal,
    monthCount,
    yearlyPrepayment = 0,
    singlePrepayment,
  } = input;
  const { emi } = calculateEmi(input);
  const monthlyRate = getMonthlyRate(input.annualRatePercent);
  const months: LoanPeriod[] = [];
  let balance = principal;
  let totalInterest = 0;

  for (let month = 1; balance > 0; month += 1) {
    const interestPaid = balance * monthlyRate;
    const prepayment =
      (month % MONTHS_PER_YEAR === 0 ? yearlyPrepayment : 0) +
      (month === singlePrepayment?.month ? singlePrepayment.amount : 0);
    const scheduledPrincipal = emi - interestPaid + prepayment;
    // The last payment absorbs the floating-point remainder.
    const isLastPayment =
      month >= monthCount ||
      (prepayment > 0 && balance - scheduledPrincipal < HALF_PAISA);
    const principalPaid = isLastPayment
      ? balance
      : Math.min(balance, scheduledPrincipal);
    balance -= principalPaid;
    totalInterest += interestPaid;
    months.push({ period: month, principalPaid, interestPaid, balance });
  }

  return {
    emi,
    totalInterest,
    interestSaved: Math.max(0, emi * monthCount - principal - totalInterest),
    months,
    years: groupByYear(months),
  };
}
