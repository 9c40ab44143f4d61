import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { AppText, Notice, showToast } from '../../../components/common';
import {
  FormScreen,
  FormTextField,
  useSchemaForm,
} from '../../../components/form';
import type { ScreenProps } from '../../../navigation/types';
import { useCanReachServer } from '../../../store/connectionStore';
import { createRequiredTextRule } from '../../../utils/validation';
import { useSubmitFeedback } from '../hooks/useFeedback';

const MAX_FEEDBACK_LENGTH = 1000;

const feedbackSchema = object({
  text: createRequiredTextRule(MAX_FEEDBACK_LENGTH),
});

export default function FeedbackScreen({
  navigation,
}: ScreenProps<'Feedback'>): ReactElement {
  const { t } = useTranslation('settings');
  const form = useSchemaForm(feedbackSchema, { text: '' });
  const submitFeedback = useSubmitFeedback();
  const canSend = useCanReachServer();

  function closeForm(): void {
    showToast(t(canSend ? 'feedback.sent' : 'feedback.queued'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('feedback.title')}
      form={form}
      saveLabel={t('feedback.send')}
      onSave={({ text }) => submitFeedback(text)}
      onSaved={closeForm}
    >
      <AppText tone="textSecondary">{t('feedback.introduction')}</AppText>
      <FormTextField
        control={form.control}
        name="text"
        label={t('feedback.label')}
        placeholder={t('feedback.placeholder')}
        hint={t('feedback.privacyHint')}
        maxLength={MAX_FEEDBACK_LENGTH}
        multiline
        numberOfLines={8}
      />
      {!canSend && <Notice message={t('feedback.offline')} />}
    </FormScreen>
  );
}
