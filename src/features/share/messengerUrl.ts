import { replaceLoneSurrogates } from '../../utils/text';

/** Only WhatsApp and WhatsApp Business answer this scheme, whereas any browser accepts the `wa.me` link. */
export const MESSENGER_PROBE_URL = 'whatsapp://send';

export function buildMessengerUrl(e164Number: string, message: string): string {
  const chatUrl = `https://wa.me/${e164Number.replace('+', '')}`;
  return message
    ? `${chatUrl}?text=${encodeURIComponent(replaceLoneSurrogates(message))}`
    : chatUrl;
}
