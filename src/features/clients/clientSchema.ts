import { array, boolean, object, string, type InferType } from 'yup';
import type { FormInput } from '../../components/form';
import { RECORD_LIMITS } from '../../database/recordLimits';
import type { Client, RecordDraft } from '../../database/records';
import { i18n } from '../../i18n';
import { LANGUAGES } from '../../i18n/languages';
import { getToday } from '../../utils/dates';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import {
  createPhoneRule,
  createRequiredTextRule,
  createTextRule,
  getRequiredMessage,
} from '../../utils/validation';

export const PIPELINE_STAGES = ['client', 'prospect'] as const;

const limits = RECORD_LIMITS.client;

const pastDateRule = string()
  .nullable()
  .defined()
  .test(
    'pastDate',
    () => i18n.t('clients:form.futureDate'),
    date => !date || date <= getToday(),
  );

export const clientSchema = object({
  name: createRequiredTextRule(limits.name),
  phone: createPhoneRule().required(getRequiredMessage),
  pipelineStage: string().oneOf(PIPELINE_STAGES).required(),
  city: createTextRule(limits.city),
  dob: pastDateRule,
  anniversaryDate: pastDateRule,
  language: string().oneOf(LANGUAGES).nullable().defined(),
  salutation: createTextRule(limits.salutation),
  isMessagingOptedOut: boolean().required(),
  tags: array(string().required()).required(),
  /** A tag that is typed but not yet added. It is saved with the others. */
  newTag: createTextRule(limits.tag).test(
    'tagCount',
    () => i18n.t('clients:form.tooManyTags', { maxCount: limits.tagCount }),
    (newTag, { parent }) =>
      addTag(parent.tags, newTag).length <= limits.tagCount,
  ),
  notes: createTextRule(limits.notes),
});

export type ClientValues = InferType<typeof clientSchema>;

/** Returns `tags` with `text`, unless it is empty or differs from one of them only in case. */
export function addTag(tags: readonly string[], text: string): string[] {
  const newTag = text.trim();
  const isNew =
    newTag !== '' &&
    !tags.some(tag => tag.toLowerCase() === newTag.toLowerCase());
  return isNew ? [...tags, newTag] : [...tags];
}

export function toClientInput(
  client: Partial<Client>,
): FormInput<ClientValues> {
  return {
    name: client.name ?? '',
    phone: client.phone ? formatPhoneNumber(client.phone) : '',
    pipelineStage: client.pipelineStage ?? 'client',
    city: client.city ?? '',
    dob: client.dob ?? null,
    anniversaryDate: client.anniversaryDate ?? null,
    language: client.language ?? null,
    salutation: client.salutation ?? '',
    isMessagingOptedOut: client.isMessagingOptedOut ?? false,
    tags: client.tags ?? [],
    newTag: '',
    notes: client.notes ?? '',
  };
}

export function toClientDraft({
  newTag,
  ...values
}: ClientValues): RecordDraft<'client'> {
  return {
    ...values,
    tags: addTag(values.tags, newTag),
    city: values.city || null,
    salutation: values.salutation || null,
    notes: values.notes || null,
  };
}
