import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button, Notice, Screen } from '../../../components/common';
import { FormTextField } from '../../../components/form';
import type { ScreenProps } from '../../../navigation/types';
import { formatPhoneNumber } from '../../../utils/phoneNumber';
import { preventLineBreaks } from '../../../utils/text';
import {
  createPhoneRule,
  createTextRule,
  getRequiredMessage,
} from '../../../utils/validation';
import { FilePreview } from '../components/FilePreview';
import { RecentNumbers } from '../components/RecentNumbers';
import { useShareActions } from '../hooks/useShareActions';

const MAX_MESSAGE_LENGTH = 2000;

const directMessageSchema = object({
  phoneNumber: createPhoneRule().required(getRequiredMessage),
  text: createTextRule(MAX_MESSAGE_LENGTH),
});

/** A chat link carries only text, so a file goes in two steps: open the chat, then share the file. */
export default function DirectMessageScreen({
  route,
}: ScreenProps<'DirectMessage'>): ReactElement {
  const { t } = useTranslation('share');
  const { openChat, shareFile } = useShareActions();
  const { text = '', file } = route.params ?? {};
  const [recipientPhone, setRecipientPhone] = useState<string | null>(null);
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(directMessageSchema),
    defaultValues: { phoneNumber: '', text },
  });

  const submitForm = handleSubmit(async values => {
    const result = await openChat({ ...values, creationId: file?.creationId });
    setRecipientPhone(result ? values.phoneNumber : null);
  });

  const fileNotice = recipientPhone
    ? t('direct.secondStep', {
        phoneNumber: preventLineBreaks(formatPhoneNumber(recipientPhone)),
      })
    : t('direct.firstStep');

  return (
    <Screen
      title={t('direct.title')}
      footer={
        <>
          <Button
            icon="logo-whatsapp"
            variant={file && recipientPhone ? 'outline' : 'solid'}
            label={t(file ? 'direct.openChatFirst' : 'direct.openChat')}
            onPress={submitForm}
          />
          {file && (
            <Button
              icon="share-social"
              label={t('direct.sendFile')}
              isDisabled={!recipientPhone}
              onPress={() =>
                shareFile({ ...file, caption: undefined, recipientPhone })
              }
            />
          )}
        </>
      }
    >
      <Notice message={file ? fileNotice : t('direct.intro')} />
      <FormTextField
        control={control}
        name="phoneNumber"
        label={t('direct.number')}
        hint={t('direct.numberHint')}
        placeholder="98765 43210"
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="text"
        label={t('direct.message')}
        isOptional
        multiline
      />
      <RecentNumbers
        onSelect={phoneText =>
          setValue('phoneNumber', phoneText, { shouldValidate: true })
        }
      />
      {file && <FilePreview path={file.path} mimeType={file.mimeType} />}
    </Screen>
  );
}
