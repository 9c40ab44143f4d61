import type { MessageSender } from '../../messaging/senders.js';
import type { Language } from '../../schemas/common.js';
import { isEmailIdentifier } from './schemas.js';

export const CODE_LIFETIME_MINUTES = 10;

const SUBJECTS: Record<Language, string> = {
  en: 'Your Pehchaan sign-in code',
  hi: 'आपका Pehchaan साइन-इन कोड',
  gu: 'તમારો Pehchaan સાઇન-ઇન કોડ',
};

function formatCodeMessage(code: string, language: Language): string {
  return {
    en: `${code} is your Pehchaan code. It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
    hi: `${code} आपका Pehchaan OTP है। ${CODE_LIFETIME_MINUTES} मिनट तक मान्य। किसी को न बताएँ।`,
    gu: `${code} તમારો Pehchaan OTP છે. ${CODE_LIFETIME_MINUTES} મિનિટ માન્ય. કોઈને આપશો નહીં.`,
  }[language];
}

export function sendCode(
  messageSender: MessageSender,
  identifier: string,
  code: string,
  language: Language,
): Promise<void> {
  const messageText = formatCodeMessage(code, language);
  return isEmailIdentifier(identifier)
    ? messageSender.sendEmail({
        emailAddress: identifier,
        subject: SUBJECTS[language],
        messageText,
      })
    : messageSender.sendSms({ phoneNumber: identifier, messageText });
}
