import { eachDayOfInterval, formatISO, isWeekend } from 'date-fns';

import type { Database } from '../src/database/connection.js';
import {
  upsertAmounts,
  upsertFunds,
  type FundAmount,
} from '../src/modules/funds/repository.js';

const FIRST_DAY = new Date(2016, 0, 1);
const TRADING_DAYS_PER_YEAR = 261;

interface SampleFund {
  /** Far above AMFI's six-digit codes. */
  code: number;
  name: string;
  firstNav: number;
  annualGrowth: number;
  /** The amplitude of the waves around the trend, as a fraction of the NAV. */
  volatility: number;
  /** The fraction of the NAV that is paid out each March and September. */
  dividendFraction?: number;
}

const SAMPLE_FUNDS: SampleFund[] = [
  {
    code: 99_000_001,
    name: 'Sample Equity Fund - Growth (not real data)',
    firstNav: 20,
    annualGrowth: 0.12,
    volatility: 0.09,
  },
  {
    code: 99_000_002,
    name: 'Sample Hybrid Fund - IDCW (not real data)',
    firstNav: 14,
    annualGrowth: 0.09,
    volatility: 0.04,
    dividendFraction: 0.025,
  },
  {
    code: 99_000_003,
    name: 'Sample Liquid Fund - Growth (not real data)',
    firstNav: 1500,
    annualGrowth: 0.062,
    volatility: 0,
  },
];

function getWave(dayIndex: number): number {
  return (
    Math.sin(dayIndex / 150) +
    0.45 * Math.sin(dayIndex / 37) +
    0.18 * Math.sin(dayIndex / 7.3) +
    0.07 * Math.sin(dayIndex * 1.7)
  );
}

function generateHistory(
  fund: SampleFund,
  days: Date[],
): Record<'navs' | 'dividends', FundAmount[]> {
  const { code, dividendFraction = 0 } = fund;
  const navs: FundAmount[] = [];
  const dividends: FundAmount[] = [];
  let trend = fund.firstNav;
  for (const [dayIndex, day] of days.entries()) {
    const date = formatISO(day, { representation: 'date' });
    const isFirstDayOfMonth = day.getMonth() !== days[dayIndex - 1]?.getMonth();
    if (dividendFraction > 0 && isFirstDayOfMonth && day.getMonth() % 6 === 2) {
      const amount = Number((trend * dividendFraction).toFixed(2));
      dividends.push({ code, date, amount });
      trend -= amount;
    }
    trend *= (1 + fund.annualGrowth) ** (1 / TRADING_DAYS_PER_YEAR);
    navs.push({
      code,
      date,
      amount: Number(
        (trend * (1 + fund.volatility * getWave(dayIndex))).toFixed(4),
      ),
    });
  }
  return { navs, dividends };
}

/** Adds generated NAVs up to today, so that the fund tools can be tried without importing AMFI's files. */
export async function seedSampleFunds(database: Database): Promise<void> {
  const days = eachDayOfInterval({ start: FIRST_DAY, end: new Date() }).filter(
    day => !isWeekend(day),
  );
  for (const fund of SAMPLE_FUNDS) {
    const { navs, dividends } = generateHistory(fund, days);
    await upsertFunds(database, [
      {
        ...fund,
        fundHouse: 'Sample data',
        category: null,
        date: formatISO(FIRST_DAY, { representation: 'date' }),
      },
    ]);
    await upsertAmounts(database, 'fundNavs', navs);
    await upsertAmounts(database, 'fundDividends', dividends);
  }
}
