import type { CalcRun } from '../../../database/records';
import { i18n } from '../../../i18n';
import type { Language } from '../../../i18n/languages';
import { sumCover, sumLifeCover } from '../../../utils/cover';
import { formatDate, type CalendarDate } from '../../../utils/dates';
import { formatRupeesInWords } from '../../../utils/money';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { joinDetails } from '../../../utils/text';
import type { Brand } from '../../brand';
import type { CalcRunDescription } from '../../calculators';
import { html, type Html } from './html';
import type { MemberRecords } from './reportRecords';
import {
  renderAnalysis,
  renderCalculation,
  renderGoal,
  renderPolicyRow,
  renderPolicyTable,
} from './reportSections';
import { createReportStyles } from './reportStyles';

export interface Report {
  /** The photo and logo are `data:` URIs, because the page may load nothing. */
  brand: Brand;
  /** The distributor's ARN and prescribed tagline, or empty. */
  fundIdentity: string;
  language: Language;
  date: CalendarDate;
  /** The client first, then her family. */
  members: MemberRecords[];
  describeCalcRun: (calcRun: CalcRun, language: Language) => CalcRunDescription;
}

function renderHeader({ brand, fundIdentity, language }: Report): Html {
  const t = i18n.getFixedT(language, 'outreach');
  const { agentCode } = brand;
  return html`<header>
    ${brand.photoUri && html`<img class="photo" alt="" src="${brand.photoUri}" />`}
    <div class="grow">
      <strong>${brand.name}</strong>
      <div>
        ${joinDetails([brand.designation, brand.city, agentCode && t('report.agentCode', { agentCode })])}
      </div>
      <div>${joinDetails([formatPhoneNumber(brand.phone), brand.email])}</div>
      <div>${fundIdentity}</div>
    </div>
    ${brand.logoUri && html`<img class="logo" alt="" src="${brand.logoUri}" />`}
  </header>`;
}

function renderTotals({ members, language }: Report): Html | false {
  const t = i18n.getFixedT(language, ['outreach', 'clients']);
  const policies = members.flatMap(member => member.policies);
  const totals = [
    {
      label: t('clients:detail.lifeCover'),
      value: formatRupeesInWords(sumLifeCover(policies), language),
    },
    {
      label: t('report.healthCover'),
      value: formatRupeesInWords(sumCover(policies, ['health']), language),
    },
    {
      label: t('report.activePolicies'),
      value: policies.filter(policy => policy.status === 'active').length,
    },
  ];
  return (
    policies.length > 0 &&
    html`<div class="tiles">
      ${totals.map(({ label, value }) => html`<div class="tile">${label}<strong>${value}</strong></div>`)}
    </div>`
  );
}

function renderSection(title: string, blocks: Html[]): Html | false {
  return (
    blocks.length > 0 &&
    html`<h2>${title}</h2>
      ${blocks}`
  );
}

/** Returns a self-contained A4 page. It leaves out the agent's private notes and tags. */
export function renderReportHtml(report: Report): string {
  const { brand, language, members, describeCalcRun } = report;
  const t = i18n.getFixedT(language, [
    'outreach',
    'clients',
    'goals',
    'calculators',
    'common',
  ]);
  const style = { language, color: brand.color };
  const name = members[0]?.client.name ?? '';
  const policyRows = members.flatMap(({ client, policies }) =>
    policies.map(policy => renderPolicyRow(policy, client, style)),
  );
  const analyses = members.flatMap(({ client, latestAnalysis }) =>
    latestAnalysis ? renderAnalysis(latestAnalysis, client, style) : [],
  );
  const goals = members.flatMap(member =>
    member.goals.map(goal => renderGoal(goal, member.client, style)),
  );
  const calculations = members.flatMap(({ client, calcRuns }) =>
    calcRuns.map(calcRun =>
      renderCalculation(describeCalcRun(calcRun, language), client, style),
    ),
  );
  const hasProjection = goals.length + calculations.length > 0;

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${t('report.heading')}</title>
        ${{ markup: `<style>${createReportStyles(brand.color)}</style>` }}
      </head>
      <body>
        ${renderHeader(report)}
        <h1>${members.length > 1 ? t('report.familyOf', { name }) : name}</h1>
        <p>
          ${joinDetails([t('report.heading'), t('report.preparedOn', { date: formatDate(report.date, language) })])}
        </p>
        ${renderTotals(report)}
        ${renderSection(t('clients:policy.sectionTitle'), policyRows.length > 0 ? [renderPolicyTable(policyRows, style)] : [])}
        ${renderSection(t('clients:needs.title'), analyses)}
        ${renderSection(t('goals:title'), goals)}
        ${renderSection(t('report.calculations'), calculations)}
        <footer>
          <p>
            ${t('common:disclaimer')}
            ${policyRows.length > 0 && t('report.policyNote')}
          </p>
          ${hasProjection && html`<p>${t('calculators:regulatory.marketRisk')} ${t('calculators:regulatory.pastPerformance')}</p>`}
        </footer>
      </body>
    </html>`.markup;
}
