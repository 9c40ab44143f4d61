import type { ImportField } from './importTable';

/**
 * The headers of each field, comma-separated and best first. They are compared without case,
 * spaces, punctuation or a trailing "no" or "number". The first one is what the export writes.
 */
export const HEADER_NAMES: Record<ImportField, string> = {
  name: `Name, client name, customer name, full name, policy holder name, policy holder, name of policy holder,
    name of the policy holder, name of client, name of customer, name of assured, name of life assured, life assured,
    life assured name, insured name, name of insured, insured, proposer name, proposer, party name, contact name,
    display name, investor name, holder name, client, customer, नाम, ग्राहक का नाम, ग्राहक नाम, पूरा नाम, ग्राहक,
    पॉलिसी धारक, पॉलिसी धारक का नाम, નામ, ગ્રાહકનું નામ, ગ્રાહક નામ, પૂરું નામ, ગ્રાહક, પોલિસી ધારકનું નામ`,
  firstName: 'First name, given name, पहला नाम, પ્રથમ નામ',
  middleName: 'Middle name, additional name',
  lastName: 'Last name, surname, family name, उपनाम, सरनेम, અટક',
  phone: `Mobile, mob, mo, mobile phone, client mobile, customer mobile, cell, cell phone, mobile 1, phone 1 value, phone, ph,
    phone 1, primary phone, contact, telephone, tel, whatsapp, मोबाइल, मोबाईल, फोन, संपर्क, दूरभाष, મોબાઇલ, મોબાઈલ, મો, ફોન, સંપર્ક`,
  alternatePhone: `Alternate mobile, alternate phone, alternate, alt mobile, alt phone, mobile 2, phone 2 value, phone 2,
    whatsapp, phone, contact, telephone, tel, home phone, business phone, other phone, landline`,
  dob: `Date of birth, dob, birth date, birthday, bday, जन्म तिथि, जन्म दिनांक, जन्म तारीख, जन्मदिन,
    જન્મ તારીખ, જન્મ દિવસ, જન્મ તિથિ`,
  anniversaryDate: `Anniversary, anniversary date, wedding anniversary, marriage anniversary, marriage date, wedding date,
    date of marriage, सालगिरह, शादी की सालगिरह, विवाह तिथि, લગ્ન તારીખ, લગ્ન તિથિ, વર્ષગાંઠ`,
  city: 'City, address 1 city, home city, town, village, city town, place, location, शहर, गाँव, गांव, શહેર, ગામ',
  pipelineStage: 'Stage, pipeline stage, client type, client stage',
  tags: 'Tags, tag, labels, group membership, categories, category, टैग, ટૅગ',
  language: 'Language, preferred language, भाषा, ભાષા',
  salutation: 'Salutation, संबोधन, સંબોધન',
  household:
    'Family, household, family code, family id, group code, परिवार, પરિવાર',
  isMessagingOptedOut:
    'Opted out, opt out, do not message, do not contact, dnd',
  notes: 'Notes, note, remarks, remark, comments, comment, टिप्पणी, नोट, નોંધ',
  policyNo:
    'Policy number, pol, policy id, पॉलिसी, पालिसी, પોલિસી, પૉલિસી, પોલીસી',
  insurer:
    'Insurer, insurer name, insurance company, company, company name, बीमा कंपनी, कंपनी, વીમા કંપની, કંપની',
  planName: `Plan, plan name, policy name, product, product name, scheme, plan term, table term, table,
    योजना, योजना का नाम, प्लान, યોજના, પ્લાન, પ્લાનનું નામ`,
  policyType:
    'Policy type, type of policy, insurance type, plan type, पॉलिसी का प्रकार, પોલિસીનો પ્રકાર',
  sumAssured: `Sum assured, sa, sum insured, si, basic sum assured, cover, cover amount, बीमा राशि, बीमित राशि, बीमा धन,
    વીમા રકમ, વીમાની રકમ`,
  premium: `Premium, premium amount, premium amt, prem, inst prem, inst premium, instalment premium, installment premium,
    प्रीमियम, प्रीमियम राशि, किस्त, પ્રીમિયમ, પ્રિમિયમ, હપ્તો`,
  mode: 'Mode, premium mode, mod, frequency, premium frequency, payment frequency, payment mode, मोड, भुगतान मोड, મોડ',
  startDate: `Start date, doc, date of commencement, commencement date, policy start date, risk date, policy date, issue date,
    प्रारंभ तिथि, आरंभ तिथि, शुरू तारीख, શરૂઆતની તારીખ, શરૂ તારીખ`,
  nextDue: `Next due, next due date, due date, fup, fup date, premium due date, next premium date, renewal date, due,
    देय तिथि, अगली देय तिथि, अगली किस्त, આગામી હપ્તો, ભરવાની તારીખ, ડ્યુ તારીખ`,
  maturityDate:
    'Maturity date, date of maturity, maturity, mat date, परिपक्वता तिथि, मैच्योरिटी, પાકતી તારીખ, પાકતી મુદત',
  status: 'Policy status, status, स्थिति, સ્થિતિ',
  nomineeName:
    'Nominee, nominee name, name of nominee, नॉमिनी, नामांकित, નોમિની, વારસદાર',
};
