import type { LocalizedText } from '../src/schemas/common.js';

export interface Occasion {
  id: string;
  names: LocalizedText;
  /** `YYYY-MM-DD`, one for each year. */
  dates: string[];
}

/**
 * Dates follow the Indian calendars of the vacanza/holidays library, except that Uttarayan
 * is on 14 January, as Gujarat observes it. Regional observance can differ by one day,
 * and Eid depends on the sighting of the moon.
 */
export const occasions: Occasion[] = [
  {
    id: 'new-year',
    names: { en: 'New Year', hi: 'नया साल', gu: 'નવું વર્ષ' },
    dates: ['2027-01-01', '2028-01-01'],
  },
  {
    id: 'uttarayan',
    names: { en: 'Uttarayan', hi: 'उत्तरायण', gu: 'ઉત્તરાયણ' },
    dates: ['2027-01-14', '2028-01-14'],
  },
  {
    id: 'makar-sankranti',
    names: { en: 'Makar Sankranti', hi: 'मकर संक्रांति', gu: 'મકરસંક્રાંતિ' },
    dates: ['2027-01-15', '2028-01-15'],
  },
  {
    id: 'republic-day',
    names: { en: 'Republic Day', hi: 'गणतंत्र दिवस', gu: 'પ્રજાસત્તાક દિન' },
    dates: ['2027-01-26', '2028-01-26'],
  },
  {
    id: 'vasant-panchami',
    names: { en: 'Vasant Panchami', hi: 'वसंत पंचमी', gu: 'વસંત પંચમી' },
    dates: ['2027-02-11', '2028-01-31'],
  },
  {
    id: 'maha-shivaratri',
    names: { en: 'Maha Shivaratri', hi: 'महाशिवरात्रि', gu: 'મહાશિવરાત્રી' },
    dates: ['2027-03-06', '2028-02-23'],
  },
  {
    id: 'eid-al-fitr',
    names: { en: 'Eid al-Fitr', hi: 'ईद-उल-फ़ित्र', gu: 'ઈદ-ઉલ-ફિત્ર' },
    dates: ['2027-03-10', '2028-02-27'],
  },
  {
    id: 'holi',
    names: { en: 'Holi', hi: 'होली', gu: 'હોળી-ધુળેટી' },
    dates: ['2027-03-23', '2028-03-11'],
  },
  {
    id: 'gudi-padwa',
    names: { en: 'Gudi Padwa', hi: 'गुड़ी पड़वा', gu: 'ગુડી પડવો' },
    dates: ['2027-04-07', '2028-03-27'],
  },
  {
    id: 'vaisakhi',
    names: { en: 'Vaisakhi', hi: 'बैसाखी', gu: 'વૈશાખી' },
    dates: ['2027-04-14', '2028-04-13'],
  },
  {
    id: 'ram-navami',
    names: { en: 'Ram Navami', hi: 'राम नवमी', gu: 'રામનવમી' },
    dates: ['2027-04-15', '2028-04-03'],
  },
  {
    id: 'mahavir-jayanti',
    names: { en: 'Mahavir Jayanti', hi: 'महावीर जयंती', gu: 'મહાવીર જયંતી' },
    dates: ['2027-04-19', '2028-04-07'],
  },
  {
    id: 'buddha-purnima',
    names: { en: 'Buddha Purnima', hi: 'बुद्ध पूर्णिमा', gu: 'બુદ્ધ પૂર્ણિમા' },
    dates: ['2027-05-20', '2028-05-08'],
  },
  {
    id: 'rath-yatra',
    names: { en: 'Rath Yatra', hi: 'रथ यात्रा', gu: 'રથયાત્રા' },
    dates: ['2027-07-05', '2028-06-24'],
  },
  {
    id: 'guru-purnima',
    names: { en: 'Guru Purnima', hi: 'गुरु पूर्णिमा', gu: 'ગુરુ પૂર્ણિમા' },
    dates: ['2027-07-18', '2028-07-06'],
  },
  {
    id: 'independence-day',
    names: { en: 'Independence Day', hi: 'स्वतंत्रता दिवस', gu: 'સ્વાતંત્ર્ય દિન' },
    dates: ['2027-08-15', '2028-08-15'],
  },
  {
    id: 'raksha-bandhan',
    names: { en: 'Raksha Bandhan', hi: 'रक्षाबंधन', gu: 'રક્ષાબંધન' },
    dates: ['2027-08-17', '2028-08-05'],
  },
  {
    id: 'janmashtami',
    names: { en: 'Janmashtami', hi: 'जन्माष्टमी', gu: 'જન્માષ્ટમી' },
    dates: ['2027-08-25', '2028-08-13'],
  },
  {
    id: 'ganesh-chaturthi',
    names: { en: 'Ganesh Chaturthi', hi: 'गणेश चतुर्थी', gu: 'ગણેશ ચતુર્થી' },
    dates: ['2027-09-04', '2028-08-23'],
  },
  {
    id: 'onam',
    names: { en: 'Onam', hi: 'ओणम', gu: 'ઓણમ' },
    dates: ['2027-09-12', '2028-09-01'],
  },
  {
    id: 'navratri',
    names: { en: 'Navratri', hi: 'नवरात्रि', gu: 'નવરાત્રી' },
    dates: ['2027-09-30', '2028-09-19'],
  },
  {
    id: 'gandhi-jayanti',
    names: { en: 'Gandhi Jayanti', hi: 'गांधी जयंती', gu: 'ગાંધી જયંતી' },
    dates: ['2027-10-02', '2028-10-02'],
  },
  {
    id: 'dussehra',
    names: { en: 'Dussehra', hi: 'दशहरा', gu: 'દશેરા' },
    dates: ['2027-10-09', '2028-09-27'],
  },
  {
    id: 'karwa-chauth',
    names: { en: 'Karwa Chauth', hi: 'करवा चौथ', gu: 'કરવા ચોથ' },
    dates: ['2027-10-18', '2028-10-07'],
  },
  {
    id: 'diwali',
    names: { en: 'Diwali', hi: 'दीपावली', gu: 'દિવાળી' },
    dates: ['2027-10-29', '2028-10-17'],
  },
  {
    id: 'gujarati-new-year',
    names: { en: 'Gujarati New Year', hi: 'गुजराती नववर्ष', gu: 'બેસતું વર્ષ' },
    dates: ['2027-10-30', '2028-10-18'],
  },
  {
    id: 'guru-nanak-jayanti',
    names: { en: 'Guru Nanak Jayanti', hi: 'गुरु नानक जयंती', gu: 'ગુરુ નાનક જયંતી' },
    dates: ['2027-11-14', '2028-11-02'],
  },
  {
    id: 'christmas',
    names: { en: 'Christmas', hi: 'क्रिसमस', gu: 'નાતાલ' },
    dates: ['2027-12-25', '2028-12-25'],
  },
];
