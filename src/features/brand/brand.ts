import { normalizeDigits } from '../../utils/text';

/** The brand kit, ready to draw. A text that was not entered is empty. */
export interface Brand {
  name: string;
  designation: string;
  city: string;
  /** E.164. */
  phone: string;
  /** E.164. The phone number unless another was entered. */
  whatsapp: string;
  email: string;
  agentCode: string;
  arn: string;
  color: string;
  photoUri: string | null;
  logoUri: string | null;
}

export const BRAND_FIELDS = [
  'photo',
  'name',
  'designation',
  'phone',
  'email',
  'logo',
] as const;

export type BrandField = (typeof BRAND_FIELDS)[number];

export const DEFAULT_HIDDEN_FIELDS: BrandField[] = ['email'];

export const STRIP_STYLES = ['classic', 'solid', 'outline'] as const;

export type StripStyle = (typeof STRIP_STYLES)[number];

/** The wording that AMFI prescribes beside a distributor's name. It is never translated. */
export const FUND_DISTRIBUTOR_TAGLINE =
  'AMFI-registered Mutual Fund Distributor';

/** Returns `ARN-12345` for `12345`, `arn 12345` or `ARN-12345`, else null. */
export function normalizeArn(text: string): string | null {
  const digits = /^(?:arn)?[\s:–-]*(\d{1,8})$/i.exec(
    normalizeDigits(text).trim(),
  )?.[1];
  return digits ? `ARN-${digits}` : null;
}
