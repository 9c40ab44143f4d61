import type { Client, Policy } from '../../../database/records';
import type { Language } from '../../../i18n/languages';
import { createKeywordParser } from './keywords';

export const parseMode = createKeywordParser<Policy['mode']>([
  [
    'yearly',
    'yearly, yly, y, yrly, year, annual, annually, वार्षिक, सालाना, વાર્ષિક',
  ],
  [
    'half',
    'half, half yearly, hly, h, hy, hyly, semi annual, semi annually, अर्धवार्षिक, अर्द्धवार्षिक, छमाही, અર્ધવાર્ષિક, છમાસિક',
  ],
  [
    'quarterly',
    'quarterly, qly, q, qtly, qtr, qtrly, त्रैमासिक, तिमाही, ત્રિમાસિક',
  ],
  ['monthly', 'monthly, mly, m, mthly, month, sss, मासिक, માસિક'],
  [
    'single',
    'single, single premium, sp, sgl, one time, एकल, एकमुश्त, સિંગલ, એકસાથે',
  ],
]);

export const parsePolicyStatus = createKeywordParser<Policy['status']>([
  ['active', 'active, in force, running, live, regular, चालू, सक्रिय, ચાલુ'],
  ['lapsed', 'lapsed, lapse, लैप्स, कालातीत, લેપ્સ'],
  ['matured', 'matured, maturity, परिपक्व, પાકેલી'],
  ['surrendered', 'surrendered, surrender, सरेंडर, સરેન્ડર'],
]);

export const parsePolicyType = createKeywordParser<Policy['policyType']>([
  [
    'life',
    'life, life insurance, endowment, money back, whole life, जीवन, જીવન',
  ],
  ['term', 'term, term insurance, term plan, टर्म, ટર્મ'],
  ['health', 'health, health insurance, mediclaim, स्वास्थ्य, આરોગ્ય'],
  ['motor', 'motor, motor insurance, car, vehicle, two wheeler, वाहन, વાહન'],
  ['investment', 'investment, mutual fund, mf, sip, निवेश, રોકાણ'],
  ['other', 'other, general, अन्य, અન્ય'],
]);

export const parsePipelineStage = createKeywordParser<Client['pipelineStage']>([
  ['client', 'client, customer, existing, ग्राहक, ગ્રાહક'],
  ['prospect', 'prospect, lead, संभावित, સંભવિત'],
]);

export const parseLanguage = createKeywordParser<Language>([
  ['en', 'en, english, अंग्रेज़ी, અંગ્રેજી'],
  ['hi', 'hi, hindi, हिन्दी, हिंदी, હિન્દી'],
  ['gu', 'gu, gujarati, गुजराती, ગુજરાતી'],
]);

export const parseYesOrNo = createKeywordParser<boolean>([
  [true, 'yes, y, true, 1, हाँ, हां, હા'],
  [false, 'no, n, false, 0, नहीं, ના'],
]);
