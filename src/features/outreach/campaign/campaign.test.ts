import { buildClient } from '../../../../test/support/recordBuilders';
import { indexById } from '../../../utils/collections';
import {
  createCampaignMessage,
  listRemainingRecipients,
  requeueSkipped,
  type Campaign,
} from './campaign';

const asha = buildClient({ language: 'gu', salutation: 'આશાબેન' });
const bina = buildClient({ name: 'Bina', language: 'hi' });
const chirag = buildClient({ name: 'Chirag' });
const clientsById = indexById([asha, bina, chirag]);
const agent = { name: 'Meera', language: 'en' } as const;
const campaign: Campaign = {
  id: 'diwali',
  templates: null,
  messages: {
    en: 'Happy Diwali, {name}! – {agent}',
    hi: ' ',
    gu: '{name}, શુભ દિવાળી!',
  },
  recipientIds: [asha.id, bina.id, chirag.id],
  outcomes: [
    { clientId: asha.id, eventId: 'event' },
    { clientId: bina.id, eventId: null },
  ],
};

it('continues after the opened and skipped recipients', () => {
  expect(listRemainingRecipients(campaign, clientsById)).toEqual([chirag]);
});

it('drops recipients who were deleted or opted out since the start', () => {
  const currentClients = indexById([
    { ...asha, isMessagingOptedOut: true },
    chirag,
  ]);
  expect(
    listRemainingRecipients({ ...campaign, outcomes: [] }, currentClients),
  ).toEqual([chirag]);
});

it('requeues only the skipped recipients', () => {
  expect(
    listRemainingRecipients(requeueSkipped(campaign), clientsById),
  ).toEqual([bina, chirag]);
});

it('personalises the message in the language of the client', () => {
  expect(createCampaignMessage(campaign, asha, agent)).toBe(
    'આશાબેન, શુભ દિવાળી!',
  );
});

it('falls back to the language of the agent', () => {
  expect(createCampaignMessage(campaign, bina, agent)).toBe(
    'Happy Diwali, Bina! – Meera',
  );
});
