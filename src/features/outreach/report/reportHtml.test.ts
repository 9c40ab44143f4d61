import {
  buildClient,
  buildGoal,
  buildNeedsAnalysis,
  buildPolicy,
} from '../../../../test/support/recordBuilders';
import type { Client } from '../../../database/records';
import { renderReportHtml, type Report } from './reportHtml';
import { collectMemberRecords } from './reportRecords';

const asha = buildClient({ notes: 'Private note', tags: ['Late payer'] });
const kiran = buildClient({ name: 'Kiran Patel' });
const sources = {
  policies: [
    buildPolicy({ clientId: asha.id }),
    buildPolicy({
      clientId: kiran.id,
      planName: 'Term cover',
      sumAssured: 5_000_000,
    }),
    buildPolicy({ clientId: 'another-client', planName: 'Unrelated plan' }),
  ],
  goals: [buildGoal({ clientId: asha.id })],
  analyses: [
    buildNeedsAnalysis({
      clientId: asha.id,
      gap: 1_111_111,
      createdAt: '2025-01-01T00:00:00.000Z',
    }),
    buildNeedsAnalysis({ clientId: asha.id }),
  ],
  calcRuns: [],
};
const brand = {
  name: 'Meera Shah',
  designation: '',
  city: '',
  phone: '+919000000000',
  whatsapp: '',
  email: '',
  agentCode: '',
  arn: '',
  color: 'green',
  photoUri: null,
  logoUri: null,
};

function renderReport(clients: Client[], overrides: Partial<Report> = {}) {
  return renderReportHtml({
    brand,
    fundIdentity: '',
    language: 'en',
    date: '2027-01-10',
    members: clients.map(client => collectMemberRecords(client, sources)),
    describeCalcRun: () => ({
      title: '',
      inputs: [],
      results: [],
      chart: null,
    }),
    ...overrides,
  });
}

it('totals the life cover of the family', () => {
  expect(renderReport([asha, kiran])).toContain('₹60 lakh');
});

it('masks policy numbers', () => {
  const report = renderReport([asha]);
  expect(report).toContain('••••5678');
  expect(report).not.toContain('012345678');
});

it.each(['Private note', 'Late payer', 'Unrelated plan', 'Term cover'])(
  'leaves "%s" out of the report of one client',
  text => {
    expect(renderReport([asha])).not.toContain(text);
  },
);

it('shows only the latest cover gap', () => {
  const report = renderReport([asha]);
  expect(report).toContain('₹90,05,021');
  expect(report).not.toContain('₹11,11,111');
});

it('draws the chart of a saved calculation', () => {
  const calcRun = {
    id: 'run',
    createdAt: asha.createdAt,
    updatedAt: asha.updatedAt,
    clientId: kiran.id,
    calcType: 'pastSip',
    inputs: {},
    outputs: {},
  };
  const report = renderReport([], {
    members: [collectMemberRecords(kiran, { ...sources, calcRuns: [calcRun] })],
    describeCalcRun: () => ({
      title: 'SIP',
      inputs: [],
      results: [],
      chart: {
        kind: 'line',
        title: 'Growth',
        labels: [],
        series: [{ label: 'Value', color: 'emerald', values: [0, 78] }],
      },
    }),
  });
  expect(report).toContain('points="0,0 330,-78"');
});

it('escapes names', () => {
  const report = renderReport([{ ...asha, name: '<b onclick="x">A & B' }]);
  expect(report).toContain('&#60;b onclick=&#34;x&#34;&#62;A &#38; B');
  expect(report).not.toContain('<b onclick');
});

it('carries the fund risk warning only with a projection', () => {
  expect(renderReport([asha])).toContain('subject to market risks');
  expect(renderReport([kiran])).not.toContain('subject to market risks');
});

it('is written in the requested language', () => {
  expect(renderReport([asha], { language: 'gu' })).toContain(
    'સુરક્ષા અને લક્ષ્યોનો સાર',
  );
});
