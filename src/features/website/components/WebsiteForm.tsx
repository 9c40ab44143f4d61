import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { WebsiteDraft } from '../../../api/endpoints/website';
import {
  Button,
  ButtonRow,
  Notice,
  Screen,
  showRequestError,
  showToast,
} from '../../../components/common';
import {
  FormChoiceField,
  FormTextField,
  useLeaveGuard,
  useSchemaForm,
} from '../../../components/form';
import { useContent } from '../../../hooks/api/useContent';
import { useSaveWebsiteDraft } from '../../../hooks/api/useWebsite';
import { LANGUAGE_OPTIONS } from '../../../i18n/languages';
import { useIsOnline } from '../../../store/connectionStore';
import type { Brand } from '../../brand';
import { useWebsiteLinks } from '../hooks/useWebsiteLinks';
import {
  MAX_BIO_LENGTH,
  resolvePlans,
  websiteDraftSchema,
} from '../websiteForm';
import { DesignPicker } from './DesignPicker';
import { PlansField } from './PlansField';

interface WebsiteFormProps {
  brand: Brand;
  initialDraft: WebsiteDraft;
}

export function WebsiteForm({
  brand,
  initialDraft,
}: WebsiteFormProps): ReactElement {
  const { t } = useTranslation(['website', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const plans = useContent('plan').data;
  const saveDraft = useSaveWebsiteDraft();
  const { openPreview, isOpeningPreview } = useWebsiteLinks();
  const { control, formState, handleSubmit, reset } = useSchemaForm(
    websiteDraftSchema,
    initialDraft,
  );
  const designField = useController({ control, name: 'design' }).field;
  const plansField = useController({ control, name: 'planIds' }).field;
  const language = useWatch({ control, name: 'language' });
  const disableLeaveGuard = useLeaveGuard(formState.isDirty);

  function submitForm(onSaved: () => void): void {
    handleSubmit(
      values => {
        const planIds = plans
          ? resolvePlans(values.planIds, plans, values.language).map(
              plan => plan.id,
            )
          : values.planIds;
        saveDraft.mutate(
          { ...values, planIds },
          {
            onSuccess: () => {
              reset(values, { keepValues: true });
              onSaved();
            },
            onError: showRequestError,
          },
        );
      },
      () => showToast(t('common:validation.formInvalid'), { tone: 'error' }),
    )();
  }

  function closeForm(): void {
    disableLeaveGuard();
    navigation.goBack();
  }

  return (
    <Screen
      kind="modal"
      title={t('form.title')}
      footer={
        <>
          {!isOnline && <Notice tone="warning" message={t('form.offline')} />}
          <ButtonRow>
            <Button
              variant="outline"
              icon="eye-outline"
              label={t('preview')}
              onPress={() => submitForm(openPreview)}
              isLoading={isOpeningPreview}
              isDisabled={!isOnline || saveDraft.isPending}
            />
            <Button
              label={t('form.save')}
              onPress={() => submitForm(closeForm)}
              isLoading={saveDraft.isPending}
              isDisabled={!isOnline}
            />
          </ButtonRow>
        </>
      }
    >
      <DesignPicker
        brand={brand}
        value={designField.value}
        onChange={designField.onChange}
      />
      <FormTextField
        control={control}
        name="slug"
        label={t('form.slug')}
        hint={t('form.slugHint')}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
      />
      <FormChoiceField
        control={control}
        name="language"
        label={t('form.language')}
        options={LANGUAGE_OPTIONS}
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('form.bio')}
        placeholder={t('form.bioPlaceholder')}
        hint={t('form.bioHint')}
        maxLength={MAX_BIO_LENGTH}
        multiline
        numberOfLines={6}
      />
      <PlansField
        language={language}
        planIds={plansField.value}
        onChange={plansField.onChange}
      />
    </Screen>
  );
}
