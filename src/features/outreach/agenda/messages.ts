import type { Client, Policy } from '../../../database/records';
import { i18n } from '../../../i18n';
import type { Language } from '../../../i18n/languages';
import { formatDate, type CalendarDate } from '../../../utils/dates';
import { formatExactRupees } from '../../../utils/money';
import { listGraphemes } from '../../../utils/text';
import type { AgendaItem } from './agenda';

const VISIBLE_POLICY_DIGIT_COUNT = 4;

export function getRecipientName(client: Client): string {
  return client.salutation ?? client.name;
}

export function createHeading(client: Client, language: Language): string {
  return i18n.getFixedT(language, 'outreach')('texts.heading', {
    name: getRecipientName(client),
  });
}

/** Shows at most the last four characters, and never more than half of the number. */
export function maskPolicyNumber(policyNo: string): string {
  const characters = listGraphemes(policyNo);
  const visibleCount = Math.min(
    VISIBLE_POLICY_DIGIT_COUNT,
    Math.floor(characters.length / 2),
  );
  return (
    policyNo &&
    `••••${characters.slice(characters.length - visibleCount).join('')}`
  );
}

function describePolicy(
  { planName, policyNo }: Policy,
  language: Language,
): string {
  const noun = i18n.getFixedT(language, 'outreach')('texts.policy');
  return [planName, noun, policyNo && `(${maskPolicyNumber(policyNo)})`]
    .filter(Boolean)
    .join(' ');
}

function createBody(
  item: AgendaItem,
  name: string,
  { language, today }: MessageContext,
): string {
  const t = i18n.getFixedT(language, 'outreach');
  // A client reads the month in full: its Hindi and Gujarati abbreviations are unfamiliar.
  const date = `${formatDate(item.date, language, 'day')} ${formatDate(item.date, language, 'monthYear')}`;
  switch (item.kind) {
    case 'birthday':
    case 'anniversary':
      return t(
        item.date > today
          ? `texts.${item.kind}InAdvance`
          : `texts.${item.kind}`,
        { name },
      );
    case 'premiumDue': {
      const amount = item.policy.premium;
      const premium =
        amount > 0
          ? t('texts.premiumWithAmount', { amount: formatExactRupees(amount) })
          : t('texts.premium');
      const policy = describePolicy(item.policy, language);
      return t(
        item.date < today ? 'texts.premiumOverdue' : 'texts.premiumDue',
        { name, premium, policy, date },
      );
    }
    case 'maturity':
      return t('texts.maturity', {
        name,
        policy: describePolicy(item.policy, language),
        date,
      });
    case 'enquiry':
    case 'task':
      return t('texts.enquiry', { name });
  }
}

interface MessageContext {
  /** The recipient's language. */
  language: Language;
  today: CalendarDate;
  /** Signs the message. */
  agentName?: string;
}

export function createAgendaMessage(
  item: AgendaItem,
  client: Client,
  context: MessageContext,
): string {
  const body = createBody(item, getRecipientName(client), context);
  return context.agentName ? `${body}\n– ${context.agentName}` : body;
}
