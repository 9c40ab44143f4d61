import type {
  Client,
  Goal,
  NeedsAnalysis,
  Policy,
} from '../../../database/records';
import { i18n } from '../../../i18n';
import type { Language } from '../../../i18n/languages';
import { summarizeCover } from '../../../utils/cover';
import { formatDate } from '../../../utils/dates';
import { calculateGoalPlan } from '../../../utils/finance';
import {
  formatExactRupees,
  formatRupees,
  formatRupeesInWords,
} from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import type { CalcRunDescription } from '../../calculators';
import { describeGoalGrowth } from '../../goals';
import { maskPolicyNumber } from '../agenda/messages';
import { html, type Html } from './html';
import { renderChart, renderRing } from './reportCharts';

interface ReportStyle {
  language: Language;
  color: string;
}

function renderRow(label: string, value: string, isTotal = false): Html {
  return html`<div class="${isTotal ? 'row total' : 'row'}">
    <span>${label}</span><b>${value}</b>
  </div>`;
}

export function renderPolicyRow(
  policy: Policy,
  client: Client,
  { language }: ReportStyle,
): Html {
  const t = i18n.getFixedT(language, 'clients');
  const { status, nextDue, maturityDate } = policy;
  const formatAmount = (amount: number): string =>
    amount > 0 ? formatExactRupees(amount) : '–';
  return html`<tr>
    <td>
      <b>${policy.planName || t(`policy.types.${policy.policyType}`)}</b>
      <div class="note">
        ${joinDetails([client.name, policy.insurer, maskPolicyNumber(policy.policyNo)])}
      </div>
    </td>
    <td class="amount">${formatAmount(policy.sumAssured)}</td>
    <td class="amount">
      ${formatAmount(policy.premium)}
      <div class="note">${t(`policy.modes.${policy.mode}`)}</div>
    </td>
    <td class="amount">
      ${status === 'active' && nextDue ? formatDate(nextDue, language) : t(`policy.statuses.${status}`)}
    </td>
    <td class="amount">
      ${maturityDate ? formatDate(maturityDate, language) : '–'}
    </td>
  </tr>`;
}

export function renderPolicyTable(
  rows: Html[],
  { language }: ReportStyle,
): Html {
  const t = i18n.getFixedT(language, ['clients', 'outreach']);
  const amountHeaders = [
    t('policy.sumAssured'),
    t('policy.premium'),
    t('detail.nextDue'),
    t('policy.maturityDate'),
  ];
  return html`<table>
    <thead>
      <tr>
        <th>${t('outreach:report.plan')}</th>
        ${amountHeaders.map(header => html`<th class="amount">${header}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderAnalysis(
  analysis: NeedsAnalysis,
  { name }: Client,
  { language, color }: ReportStyle,
): Html {
  const t = i18n.getFixedT(language, 'clients');
  const { workingYearCount: yearCount, discountRatePct: ratePercent } =
    analysis;
  const explanation = t('needs.explanation', {
    name,
    contribution: formatRupeesInWords(
      analysis.income - analysis.expenses,
      language,
    ),
    humanLifeValue: formatRupeesInWords(analysis.hlv, language),
  });
  const { protectedPercent } = summarizeCover(analysis);
  const ring = renderRing(
    {
      center: { label: t('needs.protected'), value: `${protectedPercent}%` },
      segments: [
        {
          label: t('needs.existingCover'),
          color: 'emerald',
          size: protectedPercent,
        },
        { label: t('needs.gap'), color: 'amber', size: 100 - protectedPercent },
      ],
    },
    color,
  );
  return html`<div class="card columns">
    ${ring}
    <div class="grow">
      <h3>${joinDetails([name, formatDate(analysis.createdAt, language)])}</h3>
      ${renderRow(t('needs.humanLifeValue'), formatRupees(analysis.hlv))}
      ${renderRow(t('needs.liabilities'), `+ ${formatRupees(analysis.liabilities)}`)}
      ${renderRow(t('needs.existingCover'), `− ${formatRupees(analysis.existingCover)}`)}
      ${renderRow(t('needs.gap'), formatRupees(analysis.gap), true)}
      <p class="note">
        ${explanation}
        ${yearCount !== null && ratePercent !== null && t('needs.assumptions', { yearCount, ratePercent })}
      </p>
    </div>
  </div>`;
}

export function renderGoal(
  goal: Goal,
  { name }: Client,
  { language, color }: ReportStyle,
): Html {
  const t = i18n.getFixedT(language, 'goals');
  const plan = calculateGoalPlan(goal);
  const chart = {
    kind: 'bars',
    ...describeGoalGrowth(plan.yearlyGrowth, language),
  } as const;
  return html`<div class="card">
    <h3>${joinDetails([goal.title ?? t(`types.${goal.type}`), name])}</h3>
    <div class="columns">
      <div class="grow">
        ${renderRow(t('targetToday'), formatRupees(goal.targetToday))}
        ${renderRow(t('futureCost', { count: goal.years }), formatRupees(plan.futureCost))}
        ${renderRow(t('savedNow'), formatRupees(goal.savedNow))}
        ${renderRow(t('requiredSip'), formatRupees(plan.requiredMonthlySip), true)}
      </div>
      ${renderChart(chart, color)}
    </div>
    <p class="note">
      ${t('assumptions', { inflationPercent: goal.inflationPct, returnPercent: goal.returnPct })}
    </p>
  </div>`;
}

export function renderCalculation(
  { title, inputs, results, chart }: CalcRunDescription,
  { name }: Client,
  { color }: ReportStyle,
): Html {
  return html`<div class="card">
    <h3>${joinDetails([title, name])}</h3>
    <div class="columns">
      <div class="grow">
        ${inputs.map(({ label, value }) => renderRow(label, value))}
        ${results.map(({ label, value }, index) => renderRow(label, value, index === 0))}
      </div>
      ${chart && renderChart(chart, color)}
    </div>
  </div>`;
}
