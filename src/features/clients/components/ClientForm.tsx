import { StackActions, useNavigation } from '@react-navigation/native';
import { subYears } from 'date-fns';
import { useMemo, useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Notice,
  RowGroup,
  SwitchRow,
} from '../../../components/common';
import {
  FormChoiceField,
  FormDateField,
  FormScreen,
  FormTextField,
  useSchemaForm,
} from '../../../components/form';
import { createId, type Client } from '../../../database/records';
import { useRecords, useSaveRecords } from '../../../hooks/api/useRecords';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { LANGUAGE_OPTIONS } from '../../../i18n/languages';
import { normalizePhoneNumber } from '../../../utils/phoneNumber';
import {
  clientSchema,
  PIPELINE_STAGES,
  toClientDraft,
  toClientInput,
  type ClientValues,
} from '../clientSchema';
import { findLikelyDuplicate } from '../duplicates';
import { DuplicateNotice } from './DuplicateNotice';
import { TagsField } from './TagsField';

const DUPLICATE_CHECK_DELAY_MS = 300;
const NO_CLIENTS: readonly Client[] = [];

interface ClientFormProps {
  /** The client to edit. */
  client?: Client;
  /** A member of the family that a new client joins. */
  relative?: Client;
  /** The id for a new client that the calling screen waits for. */
  newClientId?: string;
}

export function ClientForm({
  client,
  relative,
  newClientId,
}: ClientFormProps): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const clients = useRecords('client').data ?? NO_CLIENTS;
  const saveClients = useSaveRecords('client');
  const form = useSchemaForm(
    clientSchema,
    toClientInput(
      client ?? {
        phone: relative?.phone,
        city: relative?.city,
        language: relative?.language,
      },
    ),
  );
  const { control } = form;
  const [typedName, typedPhone, dob] = useWatch({
    control,
    name: ['name', 'phone', 'dob'],
  });
  const name = useDebouncedValue(typedName.trim(), DUPLICATE_CHECK_DELAY_MS);
  const phone = normalizePhoneNumber(typedPhone) ?? '';
  // The new record's id is fixed in advance, so that it is not reported as its own duplicate while the form closes.
  const [newId] = useState(() => newClientId ?? createId());
  const id = client?.id ?? newId;
  const householdId = (client ?? relative)?.householdId;
  const duplicate = useMemo(() => {
    const isUnchanged = name === client?.name && phone === client.phone;
    const match = isUnchanged
      ? null
      : findLikelyDuplicate({ id, name, phone, dob, householdId }, clients);
    return match?.reason === 'samePhone' && match.client.id === relative?.id
      ? null
      : match;
  }, [client, clients, dob, householdId, id, name, phone, relative]);

  async function saveClient(values: ClientValues): Promise<void> {
    const draft = { ...toClientDraft(values), id };
    const family = relative && {
      householdId: relative.householdId ?? createId(),
    };
    await saveClients.mutateAsync(
      family
        ? [
            { ...relative, ...family },
            { ...draft, ...family },
          ]
        : [draft],
    );
  }

  return (
    <FormScreen
      title={client ? t('form.editTitle') : t(relative ? 'family.add' : 'add')}
      form={form}
      saveLabel={
        duplicate?.reason === 'samePerson' ? t('form.saveAnyway') : undefined
      }
      onSave={saveClient}
      onSaved={
        client || relative || newClientId
          ? undefined
          : () =>
              navigation.dispatch(
                StackActions.replace('ClientDetail', { clientId: id }),
              )
      }
    >
      {relative && (
        <Notice message={t('form.familyOf', { name: relative.name })} />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('form.phone')}
        inputMode="tel"
      />
      {duplicate && <DuplicateNotice duplicate={duplicate} />}
      <FormChoiceField
        control={control}
        name="pipelineStage"
        label={t('form.stage')}
        options={PIPELINE_STAGES.map(value => ({
          value,
          label: t(`stages.${value}`),
        }))}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('form.city')}
        isOptional
        autoCapitalize="words"
      />

      <AppText variant="subtitle" role="heading">
        {t('form.greetings')}
      </AppText>
      <FormDateField
        control={control}
        name="dob"
        label={t('form.dob')}
        isOptional
        initialDate={subYears(new Date(), 35)}
        maximumDate={new Date()}
      />
      <FormDateField
        control={control}
        name="anniversaryDate"
        label={t('form.anniversary')}
        isOptional
        maximumDate={new Date()}
      />
      <FormChoiceField
        control={control}
        name="language"
        label={t('form.language')}
        options={[
          { value: null, label: t('form.appLanguage') },
          ...LANGUAGE_OPTIONS,
        ]}
      />
      <FormTextField
        control={control}
        name="salutation"
        label={t('form.salutation')}
        isOptional
        hint={t('form.salutationHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <RowGroup>
        <Controller
          control={control}
          name="isMessagingOptedOut"
          render={({ field }) => (
            <SwitchRow
              title={t('form.optedOut')}
              subtitle={t('form.optedOutHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>

      <AppText variant="subtitle" role="heading">
        {t('form.more')}
      </AppText>
      <TagsField form={form} clients={clients} />
      <FormTextField
        control={control}
        name="notes"
        label={t('form.notes')}
        isOptional
        multiline
      />
    </FormScreen>
  );
}
