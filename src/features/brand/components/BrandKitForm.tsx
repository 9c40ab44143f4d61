import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, CheckboxChips, Field } from '../../../components/common';
import { FormScreen, FormTextField } from '../../../components/form';
import { useSaveProfile, type Profile } from '../../../hooks/api/useProfile';
import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_OPTIONS } from '../../../i18n/languages';
import type { PickedImage } from '../../../platform/types';
import { useSessionStore } from '../../../store/sessionStore';
import { spacing } from '../../../theme';
import { toggleItem } from '../../../utils/toggleItem';
import {
  brandKitSchema,
  getInitialValues,
  toProfileInput,
  type BrandKitValues,
} from '../brandKitForm';
import { useBrand } from '../hooks/useBrand';
import { BrandColorPicker } from './BrandColorPicker';
import { BrandImageField } from './BrandImageField';
import { BrandKitPreview } from './BrandKitPreview';

function getImageUri(
  image: PickedImage | null | undefined,
  storedUri: string | null = null,
): string | null {
  return image === undefined ? storedUri : (image?.uri ?? null);
}

export function BrandKitForm({
  profile,
}: {
  profile: Profile | null;
}): ReactElement {
  const { t } = useTranslation('brand');
  const language = useLanguage();
  const identifier = useSessionStore(state => state.session?.identifier ?? '');
  const storedBrand = useBrand();
  const { mutateAsync: saveProfile } = useSaveProfile();
  const form = useForm<BrandKitValues>({
    resolver: yupResolver(brandKitSchema),
    defaultValues: getInitialValues(profile, identifier, language),
    mode: 'onTouched',
  });
  const { control } = form;
  const photo = useController({ control, name: 'photo' }).field;
  const logo = useController({ control, name: 'logo' }).field;
  const color = useController({ control, name: 'brandColor' }).field;
  const languages = useController({ control, name: 'languages' }).field;
  const photoUri = getImageUri(photo.value, storedBrand?.photoUri);
  const logoUri = getImageUri(logo.value, storedBrand?.logoUri);

  return (
    <FormScreen
      title={t(profile ? 'title' : 'setupTitle')}
      form={form}
      onSave={values => saveProfile(toProfileInput(values))}
    >
      <BrandKitPreview
        control={control}
        photoUri={photoUri}
        logoUri={logoUri}
      />
      <View style={styles.images}>
        <BrandImageField
          kind="photo"
          uri={photoUri}
          rejection={photo.value === undefined ? profile?.photoRejection : null}
          onChange={photo.onChange}
        />
        <BrandImageField
          kind="logo"
          uri={logoUri}
          rejection={logo.value === undefined ? profile?.logoRejection : null}
          onChange={logo.onChange}
        />
      </View>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="designation"
        label={t('fields.designation')}
        placeholder={t('fields.designationPlaceholder')}
        autoCapitalize="words"
        isOptional
      />
      <FormTextField
        control={control}
        name="city"
        label={t('fields.city')}
        autoCapitalize="words"
        isOptional
      />
      <BrandColorPicker color={color.value} onChange={color.onChange} />
      <AppText variant="subtitle" role="heading">
        {t('sections.contact')}
      </AppText>
      <FormTextField
        control={control}
        name="whatsapp"
        label={t('fields.whatsapp')}
        hint={t('fields.whatsappHint')}
        inputMode="tel"
        isOptional
      />
      <FormTextField
        control={control}
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
      />
      <Field label={t('fields.languages')}>
        <CheckboxChips
          options={LANGUAGE_OPTIONS}
          values={languages.value}
          onToggle={option =>
            languages.onChange(toggleItem(languages.value, option))
          }
        />
      </Field>
      <AppText variant="subtitle" role="heading">
        {t('sections.registration')}
      </AppText>
      <FormTextField
        control={control}
        name="agentCode"
        label={t('fields.agentCode')}
        hint={t('fields.agentCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <FormTextField
        control={control}
        name="arn"
        label={t('fields.arn')}
        hint={t('fields.arnHint')}
        placeholder="ARN-123456"
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  images: { flexDirection: 'row', gap: spacing.md },
});
