import type { Bank } from '../../../src/api/endpoints/banks';
import { defineFakeRoute, type FakeRoute } from '../fakeRoute';

const bankWithoutNumbers = {
  missedCallNo: null,
  smsFormat: null,
  smsNumber: null,
  verifiedDate: null,
  asOfDate: '2027-01-10',
};

const banks: Bank[] = [
  {
    ...bankWithoutNumbers,
    id: 'hdfc',
    name: 'HDFC Bank',
    aliases: [],
    missedCallNo: '18002703333',
    netBankingUrl: 'https://www.hdfc.bank.in',
  },
  {
    ...bankWithoutNumbers,
    id: 'pnb',
    name: 'Punjab National Bank',
    aliases: ['PNB', 'Oriental Bank of Commerce'],
    netBankingUrl: 'https://pnb.bank.in',
  },
  {
    id: 'sbi',
    name: 'State Bank of India',
    aliases: ['SBI'],
    missedCallNo: '09223766666',
    smsFormat: 'BAL',
    smsNumber: '09223766666',
    netBankingUrl: 'https://onlinesbi.sbi.bank.in',
    verifiedDate: '2026-12-14',
    asOfDate: '2027-01-10',
  },
];

export function createBankRoutes(): FakeRoute[] {
  return [
    defineFakeRoute('get', '/banks', () => ({ items: banks, nextPage: null })),
  ];
}
