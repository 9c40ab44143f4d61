import type { Template } from '../../../api/endpoints/templates';
import type { Client } from '../../../database/records';
import { LANGUAGES, type Language } from '../../../i18n/languages';
import { fillMessage } from '../../../utils/messageTemplate';
import { getRecipientName } from '../agenda/messages';

export interface CampaignOutcome {
  clientId: string;
  /** The logged ShareEvent, or null when the client was skipped. */
  eventId: string | null;
}

/** The queue of Send to many. It is stored after every step, so it survives a restart. */
export interface Campaign {
  id: string;
  /** Null for a message without a poster. */
  templates: Record<Language, Template> | null;
  /** May hold `{name}` and `{agent}`, and may be empty. */
  messages: Record<Language, string>;
  recipientIds: string[];
  outcomes: CampaignOutcome[];
}

/** Clients who were deleted or opted out since the start are left out. */
export function listRemainingRecipients(
  { recipientIds, outcomes }: Campaign,
  clientsById: Map<string, Client>,
): Client[] {
  const finishedIds = new Set(outcomes.map(outcome => outcome.clientId));
  return recipientIds.flatMap(id => {
    const client = clientsById.get(id);
    return client && !client.isMessagingOptedOut && !finishedIds.has(id)
      ? client
      : [];
  });
}

export function requeueSkipped(campaign: Campaign): Campaign {
  return {
    ...campaign,
    outcomes: campaign.outcomes.filter(outcome => outcome.eventId !== null),
  };
}

/** Falls back to the agent's own language, then to any message that she wrote. */
export function createCampaignMessage(
  { messages }: Campaign,
  client: Client,
  agent: { name: string; language: Language },
): string {
  const languages = [
    client.language ?? agent.language,
    agent.language,
    ...LANGUAGES,
  ];
  const template =
    languages.map(language => messages[language].trim()).find(Boolean) ?? '';
  return fillMessage(template, {
    recipientName: getRecipientName(client),
    agentName: agent.name,
  });
}
