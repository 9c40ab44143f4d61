import { array, mixed, object, string, type InferType } from 'yup';
import type { Profile, ProfileInput } from '../../hooks/api/useProfile';
import { i18n } from '../../i18n';
import { LANGUAGES, type Language } from '../../i18n/languages';
import type { PickedImage } from '../../platform/types';
import { DEFAULT_BRAND_COLOR } from '../../theme';
import { isEmailAddress } from '../../utils/emailAddress';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import {
  createPhoneRule,
  createRequiredTextRule,
  createTextRule,
  getRequiredMessage,
} from '../../utils/validation';
import { normalizeArn } from './brand';

/** Graphemes. Longer text would be too small to read on a poster. */
const BRAND_LIMITS = {
  name: 50,
  designation: 50,
  city: 30,
  email: 60,
  agentCode: 20,
} as const;

export const brandKitSchema = object({
  name: createRequiredTextRule(BRAND_LIMITS.name),
  designation: createTextRule(BRAND_LIMITS.designation),
  phone: createPhoneRule().required(getRequiredMessage),
  whatsapp: createPhoneRule(),
  email: createTextRule(BRAND_LIMITS.email).test(
    'email',
    () => i18n.t('validation.email'),
    text => !text || isEmailAddress(text),
  ),
  city: createTextRule(BRAND_LIMITS.city),
  languages: array(string().oneOf(LANGUAGES).defined()).defined(),
  agentCode: createTextRule(BRAND_LIMITS.agentCode),
  arn: string()
    .trim()
    .defined()
    .test(
      'arn',
      () => i18n.t('arnInvalid', { ns: 'brand' }),
      text => !text || normalizeArn(text) !== null,
    ),
  brandColor: string().defined(),
  /** Undefined keeps the stored image and null removes it. */
  photo: mixed<PickedImage>().nullable(),
  logo: mixed<PickedImage>().nullable(),
});

export type BrandKitValues = InferType<typeof brandKitSchema>;

/** A first brand kit starts from the sign-in identifier and the app's language. */
export function getInitialValues(
  profile: Profile | null,
  identifier: string,
  language: Language,
): BrandKitValues {
  const isEmailIdentifier = identifier.includes('@');
  const signInContact = isEmailIdentifier
    ? { phone: '', email: identifier }
    : { phone: identifier, email: '' };
  const { phone, email } = profile ?? signInContact;
  return {
    name: profile?.name ?? '',
    designation: profile?.designation ?? '',
    phone: phone && formatPhoneNumber(phone),
    whatsapp: profile?.whatsapp ? formatPhoneNumber(profile.whatsapp) : '',
    email: email ?? '',
    city: profile?.city ?? '',
    languages: profile?.languages ?? [language],
    agentCode: profile?.agentCode ?? '',
    arn: profile?.arn ?? '',
    brandColor: profile?.brandColor ?? DEFAULT_BRAND_COLOR,
    photo: undefined,
    logo: undefined,
  };
}

export function toProfileInput({
  photo,
  logo,
  ...fields
}: BrandKitValues): ProfileInput {
  return {
    fields: {
      ...fields,
      email: fields.email || null,
      agentCode: fields.agentCode || null,
      arn: normalizeArn(fields.arn),
    },
    photo,
    logo,
  };
}
