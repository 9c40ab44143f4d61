import type { ConceptDefinition } from './definition.js';

export const POLICY_CONCEPTS: ConceptDefinition[] = [
  {
    id: 'bonus-and-additions',
    en: {
      title: 'Bonus and guaranteed additions',
      summary: 'One is declared each year; the other is written in the policy.',
      explanation:
        'A participating policy earns bonuses from the insurer’s surplus. A declared bonus stays with the policy, but future ones can differ. Guaranteed additions accrue at a rate fixed at the start, on the sum assured or on premiums.',
      example:
        'An assumed bonus of ₹40 per ₹1,000 on a ₹5 lakh policy adds ₹20,000 for that year. It is paid with the claim and earns no interest meanwhile.',
      tip: 'Show the guaranteed and non-guaranteed columns of the benefit illustration separately.',
    },
    hi: {
      title: 'बोनस और गारंटीड एडिशन',
      summary: 'एक हर साल घोषित होता है, दूसरा पॉलिसी में लिखा होता है।',
      explanation:
        'पार्टिसिपेटिंग पॉलिसी को कंपनी के अधिशेष से बोनस मिलता है। घोषित बोनस पॉलिसी में जुड़ जाता है, पर आगे की दर बदल सकती है। गारंटीड एडिशन शुरू में तय दर से, बीमा राशि या प्रीमियम पर जुड़ते हैं।',
      example:
        '₹5 लाख की पॉलिसी में हर ₹1,000 पर ₹40 बोनस मानें तो उस साल ₹20,000 जुड़ते हैं। यह क्लेम के साथ मिलता है और इस पर ब्याज नहीं बनता।',
      tip: 'बेनिफ़िट इलस्ट्रेशन में गारंटीड और बिना गारंटी वाले कॉलम अलग-अलग दिखाएँ।',
    },
    gu: {
      title: 'બોનસ અને ગેરંટીડ એડિશન',
      summary: 'એક દર વર્ષે જાહેર થાય છે; બીજું પોલિસીમાં લખેલું હોય છે.',
      explanation:
        'પાર્ટિસિપેટિંગ પોલિસીને કંપનીની પુરાંતમાંથી બોનસ મળે છે. જાહેર થયેલું બોનસ પોલિસી સાથે રહે છે, પણ ભવિષ્યનાં બોનસ જુદાં હોઈ શકે. ગેરંટીડ એડિશન શરૂઆતમાં નક્કી થયેલા દરે, વીમા રકમ કે પ્રીમિયમ પર ઉમેરાય છે.',
      example:
        '₹5 લાખની પોલિસી પર ₹1,000 દીઠ ₹40નું બોનસ ધારીએ તો તે વર્ષે ₹20,000 ઉમેરાય. તે ક્લેમ સાથે મળે છે અને ત્યાં સુધી તેના પર વ્યાજ મળતું નથી.',
      tip: 'બેનિફિટ ઇલસ્ટ્રેશનનાં ગેરંટીવાળાં અને ગેરંટી વગરનાં ખાનાં અલગ-અલગ બતાવો.',
    },
  },
  {
    id: 'limited-premium',
    en: {
      title: 'Regular, limited and single premium',
      summary: 'How long you pay need not be how long you are covered.',
      explanation:
        'Regular premiums run for the whole term. Limited premiums end earlier and are larger. A single premium is paid once. The right one follows the client’s earning years.',
      example:
        'A 45-year-old who retires at 58 can pay for 10 years and stay covered until 70.',
      tip: 'A lower total is not always cheaper, because the money is paid sooner. Choose an instalment that fits a bad year too.',
    },
    hi: {
      title: 'नियमित, सीमित और सिंगल प्रीमियम',
      summary: 'प्रीमियम भरने की अवधि और बीमा की अवधि अलग हो सकती है।',
      explanation:
        'नियमित प्रीमियम पूरी अवधि चलता है। सीमित प्रीमियम जल्दी खत्म होता है, पर बड़ा होता है। सिंगल प्रीमियम एक ही बार लगता है। चुनाव ग्राहक की कमाई के वर्षों के हिसाब से करें।',
      example:
        '58 में रिटायर होने वाला 45 साल का व्यक्ति 10 साल प्रीमियम भरकर 70 की उम्र तक सुरक्षित रह सकता है।',
      tip: 'कुल रकम कम होना हमेशा सस्ता नहीं, क्योंकि पैसा पहले देना पड़ता है। किस्त ऐसी चुनें जो तंगी के साल में भी भरी जा सके।',
    },
    gu: {
      title: 'નિયમિત, મર્યાદિત અને સિંગલ પ્રીમિયમ',
      summary: 'પ્રીમિયમ ભરવાનો સમય અને વીમાનો સમય સરખા હોવા જરૂરી નથી.',
      explanation:
        'નિયમિત પ્રીમિયમ આખી મુદત ચાલે છે. મર્યાદિત પ્રીમિયમ વહેલાં પૂરાં થાય છે અને મોટાં હોય છે. સિંગલ પ્રીમિયમ એક જ વાર ભરાય છે. યોગ્ય વિકલ્પ ગ્રાહકનાં કમાણીનાં વર્ષો પરથી નક્કી થાય છે.',
      example:
        '58 વર્ષે નિવૃત્ત થનાર 45 વર્ષની વ્યક્તિ 10 વર્ષ પ્રીમિયમ ભરીને 70 વર્ષ સુધી સુરક્ષિત રહી શકે છે.',
      tip: 'કુલ રકમ ઓછી હોય એટલે વિકલ્પ સસ્તો જ હોય એવું નથી, કારણ કે પૈસા વહેલા ભરાય છે. નબળા વર્ષમાં પણ પોસાય તેવો હપ્તો પસંદ કરો.',
    },
  },
  {
    id: 'riders',
    en: {
      title: 'Riders',
      summary: 'Extra cover attached to a policy for an extra premium.',
      explanation:
        'Common riders pay on accidental death, disability or critical illness, or waive future premiums. Each has its own definitions and exclusions, and normally ends when the base policy does.',
      example:
        'With ₹25 lakh of life cover and a ₹25 lakh accident rider, an accidental death pays ₹50 lakh and a death from illness pays ₹25 lakh.',
      tip: 'Get the base cover right first. Check whether a rider claim is in addition to it or reduces it.',
    },
    hi: {
      title: 'राइडर',
      summary: 'अतिरिक्त प्रीमियम देकर पॉलिसी के साथ जुड़ने वाला कवर।',
      explanation:
        'आम राइडर दुर्घटना में मृत्यु, विकलांगता या गंभीर बीमारी पर भुगतान करते हैं, या आगे के प्रीमियम माफ़ करते हैं। हर राइडर की अपनी शर्तें होती हैं और वह आम तौर पर मूल पॉलिसी के साथ खत्म हो जाता है।',
      example:
        '₹25 लाख के बीमे और ₹25 लाख के दुर्घटना राइडर पर, दुर्घटना से मृत्यु में ₹50 लाख और बीमारी से मृत्यु में ₹25 लाख मिलते हैं।',
      tip: 'पहले मूल कवर पूरा करें। देखें कि राइडर का भुगतान उसके ऊपर मिलता है या उसी में से घटता है।',
    },
    gu: {
      title: 'રાઇડર',
      summary: 'વધારાના પ્રીમિયમે પોલિસી સાથે જોડાતું વધારાનું કવર.',
      explanation:
        'સામાન્ય રાઇડર અકસ્માતથી મૃત્યુ, વિકલાંગતા કે ગંભીર બીમારી વખતે રકમ આપે છે, અથવા ભવિષ્યનાં પ્રીમિયમ માફ કરે છે. દરેકની પોતાની વ્યાખ્યા અને બાકાત બાબતો હોય છે, અને સામાન્ય રીતે તે મૂળ પોલિસી સાથે પૂરું થાય છે.',
      example:
        '₹25 લાખના જીવન વીમા અને ₹25 લાખના અકસ્માત રાઇડરમાં અકસ્માતથી મૃત્યુ થાય તો ₹50 લાખ અને બીમારીથી મૃત્યુ થાય તો ₹25 લાખ મળે છે.',
      tip: 'પહેલાં મૂળ કવર પૂરતું કરો. રાઇડરનો ક્લેમ તે ઉપરાંત મળે છે કે તેમાંથી કપાય છે તે તપાસો.',
    },
  },
  {
    id: 'nomination-and-assignment',
    en: {
      title: 'Nomination and assignment',
      summary:
        'Naming who receives the money, or transferring the policy itself.',
      explanation:
        'A nominee receives the claim on the policyholder’s death and can be changed until maturity (section 39 of the Insurance Act). A minor nominee needs an appointee. An assignment transfers rights in the policy, often to a lender (section 38), and can cancel or override the nomination.',
      example:
        'A policy bought before marriage still names a parent who has since died. Without a fresh nomination, the spouse may need proof of title to claim.',
      tip: 'Check the nominee after every marriage, birth, death and loan closure, and keep the insurer’s written acknowledgement.',
    },
    hi: {
      title: 'नॉमिनेशन और असाइनमेंट',
      summary: 'रकम पाने वाले का नाम देना, या पॉलिसी के अधिकार ही सौंप देना।',
      explanation:
        'पॉलिसीधारक की मृत्यु पर क्लेम नॉमिनी को मिलता है और नॉमिनी मैच्योरिटी तक बदला जा सकता है (बीमा अधिनियम, धारा 39)। नाबालिग नॉमिनी के लिए अपॉइंटी चाहिए। असाइनमेंट से पॉलिसी के अधिकार किसी और को, अक्सर बैंक को, मिलते हैं (धारा 38) और नॉमिनेशन रद्द या सीमित हो सकता है।',
      example:
        'शादी से पहले ली गई पॉलिसी में अब भी दिवंगत पिता का नाम है। नया नॉमिनेशन न हो तो जीवनसाथी को उत्तराधिकार का प्रमाण देना पड़ सकता है।',
      tip: 'शादी, जन्म, मृत्यु और लोन बंद होने पर नॉमिनी जाँचें और कंपनी की लिखित पावती सँभालकर रखें।',
    },
    gu: {
      title: 'નોમિનેશન અને એસાઇનમેન્ટ',
      summary: 'રકમ કોને મળશે તે નક્કી કરવું, અથવા પોલિસી જ બીજાના નામે કરવી.',
      explanation:
        'પોલિસીધારકના મૃત્યુ પછી ક્લેમ નોમિનીને મળે છે, અને પાકતી મુદત સુધી નોમિની બદલી શકાય છે (વીમા અધિનિયમની કલમ 39). સગીર નોમિની માટે એપોઇન્ટી જોઈએ. એસાઇનમેન્ટથી પોલિસીના હક બીજાને, મોટે ભાગે ધિરાણકર્તાને, મળે છે (કલમ 38), અને તેનાથી નોમિનેશન રદ કે ગૌણ થઈ શકે છે.',
      example:
        'લગ્ન પહેલાં લીધેલી પોલિસીમાં હજી એવા વાલીનું નામ છે, જેમનું અવસાન થઈ ગયું છે. નવા નોમિનેશન વગર જીવનસાથીને ક્લેમ માટે વારસાઈનો પુરાવો આપવો પડી શકે.',
      tip: 'દરેક લગ્ન, જન્મ, મૃત્યુ અને લોન પૂરી થયા પછી નોમિની તપાસો, અને કંપનીની લેખિત પહોંચ સાચવી રાખો.',
    },
  },
  {
    id: 'grace-lapse-revival',
    en: {
      title: 'Grace period, lapse and revival',
      summary: 'What happens when a premium is late.',
      explanation:
        'Cover continues for a grace period of 15 days for monthly premiums and 30 days for other modes. After that the policy lapses or becomes paid-up. Revival, within the period stated in the policy, needs the arrears with interest and often fresh proof of health.',
      example:
        'A yearly premium due on 1 June can be paid during the next 30 days with the cover unbroken.',
      tip: 'Remind before the due date. Revival is not automatic, and it restarts the three years in which the policy can be questioned.',
    },
    hi: {
      title: 'ग्रेस पीरियड, लैप्स और रिवाइवल',
      summary: 'प्रीमियम में देर होने पर क्या होता है।',
      explanation:
        'मासिक प्रीमियम में 15 दिन और बाकी में 30 दिन के ग्रेस पीरियड तक बीमा चालू रहता है। उसके बाद पॉलिसी लैप्स या पेड-अप हो जाती है। पॉलिसी में लिखी अवधि के भीतर ब्याज सहित बकाया और अक्सर स्वास्थ्य का नया प्रमाण देकर इसे फिर चालू करा सकते हैं।',
      example: '1 जून को देय सालाना प्रीमियम अगले 30 दिनों में भरने पर बीमा नहीं टूटता।',
      tip: 'देय तारीख से पहले याद दिलाएँ। रिवाइवल अपने आप नहीं होता, और इससे पॉलिसी पर सवाल उठाने की तीन साल की अवधि फिर शुरू होती है।',
    },
    gu: {
      title: 'ગ્રેસ પિરિયડ, લેપ્સ અને રિવાઇવલ',
      summary: 'પ્રીમિયમ મોડું થાય ત્યારે શું થાય છે.',
      explanation:
        'માસિક પ્રીમિયમમાં 15 દિવસ અને બીજા પ્રકારોમાં 30 દિવસના ગ્રેસ પિરિયડ સુધી કવર ચાલુ રહે છે. તે પછી પોલિસી લેપ્સ કે પેઇડ-અપ થાય છે. પોલિસીમાં લખેલી મુદતમાં તેને ફરી ચાલુ કરાવવા બાકી પ્રીમિયમ વ્યાજ સાથે ભરવાં પડે છે, અને ઘણી વાર તબિયતનો નવો પુરાવો પણ જોઈએ છે.',
      example: '1 જૂને ભરવાનું વાર્ષિક પ્રીમિયમ પછીના 30 દિવસમાં ભરાય તો કવર તૂટતું નથી.',
      tip: 'તારીખ પહેલાં યાદ કરાવો. રિવાઇવલ આપમેળે થતું નથી, અને તેનાથી પોલિસી સામે વાંધો લઈ શકાય તે ત્રણ વર્ષ ફરીથી શરૂ થાય છે.',
    },
  },
  {
    id: 'paid-up-and-surrender',
    en: {
      title: 'Paid-up value and surrender',
      summary: 'Two ways to stop paying, with different results.',
      explanation:
        'A paid-up policy continues with benefits reduced in proportion to the premiums paid. A surrender ends the policy for a cash value today, which in the early years is usually below the premiums paid.',
      example:
        'After 8 of 20 yearly premiums on a ₹5 lakh endowment, the paid-up sum assured is ₹2 lakh, plus bonuses already declared.',
      tip: 'Get both figures from the insurer in writing. Never advise a surrender in order to sell a new policy.',
    },
    hi: {
      title: 'पेड-अप मूल्य और सरेंडर',
      summary: 'प्रीमियम रोकने के दो तरीके, और दोनों के नतीजे अलग।',
      explanation:
        'पेड-अप पॉलिसी भरे गए प्रीमियम के अनुपात में घटे लाभ के साथ चलती रहती है। सरेंडर में पॉलिसी खत्म होकर आज नकद मिलता है, जो शुरुआती वर्षों में अक्सर जमा प्रीमियम से कम होता है।',
      example:
        '₹5 लाख की एंडोमेंट में 20 में से 8 सालाना प्रीमियम भरने पर पेड-अप बीमा राशि ₹2 लाख होगी, साथ में अब तक का घोषित बोनस।',
      tip: 'दोनों आँकड़े कंपनी से लिखित में लें। नई पॉलिसी बेचने के लिए पुरानी सरेंडर करने की सलाह कभी न दें।',
    },
    gu: {
      title: 'પેઇડ-અપ મૂલ્ય અને સરેન્ડર',
      summary: 'પ્રીમિયમ બંધ કરવાના બે રસ્તા, બંનેનાં પરિણામ જુદાં.',
      explanation:
        'પેઇડ-અપ પોલિસી ભરેલાં પ્રીમિયમના પ્રમાણમાં ઘટેલા લાભ સાથે ચાલુ રહે છે. સરેન્ડરથી પોલિસી પૂરી થાય છે અને આજે રોકડ રકમ મળે છે, જે શરૂઆતનાં વર્ષોમાં મોટે ભાગે ભરેલાં પ્રીમિયમ કરતાં ઓછી હોય છે.',
      example:
        '₹5 લાખની એન્ડોમેન્ટ પોલિસીનાં 20માંથી 8 વાર્ષિક પ્રીમિયમ ભર્યા પછી પેઇડ-અપ વીમા રકમ ₹2 લાખ થાય, અને ઉપરાંત જાહેર થઈ ચૂકેલાં બોનસ.',
      tip: 'બંને આંકડા કંપની પાસેથી લેખિતમાં લો. નવી પોલિસી વેચવા માટે સરેન્ડરની સલાહ ક્યારેય ન આપો.',
    },
  },
  {
    id: 'policy-loan',
    en: {
      title: 'A loan against the policy',
      summary: 'Raise money without giving up the cover.',
      explanation:
        'A non-linked savings policy that has a surrender value offers a loan of part of that value. Unit-linked policies do not. Unpaid loan and interest are deducted from any claim.',
      example:
        'If ₹1 lakh of loan and ₹12,000 of interest are unpaid at maturity, a ₹6 lakh claim pays ₹4.88 lakh.',
      tip: 'Mention it to a client who is about to surrender for a short-term need. Premiums must still be paid.',
    },
    hi: {
      title: 'पॉलिसी पर लोन',
      summary: 'बीमा छोड़े बिना पैसे का इंतज़ाम।',
      explanation:
        'जिस नॉन-लिंक्ड बचत पॉलिसी का सरेंडर मूल्य बन चुका है, उस पर उस मूल्य के एक हिस्से तक लोन मिलता है। यूलिप पर नहीं मिलता। बकाया लोन और ब्याज क्लेम में से कटते हैं।',
      example:
        'मैच्योरिटी पर ₹1 लाख लोन और ₹12,000 ब्याज बाकी हो तो ₹6 लाख के क्लेम में ₹4.88 लाख मिलेंगे।',
      tip: 'थोड़े समय की ज़रूरत के लिए सरेंडर सोच रहे ग्राहक को यह विकल्प बताएँ। प्रीमियम फिर भी भरना होगा।',
    },
    gu: {
      title: 'પોલિસી પર લોન',
      summary: 'કવર છોડ્યા વગર પૈસા મેળવો.',
      explanation:
        'સરેન્ડર મૂલ્ય ધરાવતી નોન-લિંક્ડ બચત પોલિસી પર તે મૂલ્યના એક ભાગ જેટલી લોન મળે છે. યુનિટ-લિંક્ડ પોલિસી પર લોન મળતી નથી. બાકી લોન અને વ્યાજ ક્લેમમાંથી કપાય છે.',
      example:
        'પાકતી મુદતે ₹1 લાખની લોન અને ₹12,000 વ્યાજ બાકી હોય તો ₹6 લાખના ક્લેમમાં ₹4.88 લાખ મળે છે.',
      tip: 'ટૂંકા ગાળાની જરૂર માટે સરેન્ડર કરવા જતા ગ્રાહકને આ વિકલ્પ જણાવો. પ્રીમિયમ તો ભરવાનાં જ રહે છે.',
    },
  },
  {
    id: 'full-disclosure',
    en: {
      title: 'Full disclosure',
      summary: 'A claim is only as strong as the proposal form.',
      explanation:
        'Insurance rests on utmost good faith: the proposer must state every fact that could affect the insurer’s decision. That includes illness, tobacco, alcohol, occupation, income and other policies.',
      example:
        'A client who declares diabetes may pay an extra premium. One who hides it risks an early claim being refused.',
      tip: 'Read each question aloud in the client’s language and write their answer. Never take a signature on a blank form.',
    },
    hi: {
      title: 'पूरी और सच्ची जानकारी',
      summary: 'क्लेम उतना ही पक्का होता है जितना सच्चा प्रस्ताव फ़ॉर्म।',
      explanation:
        'बीमा परम सद्भाव पर टिका है: प्रस्तावक को हर वह बात बतानी होती है जो कंपनी के फ़ैसले पर असर डाले। इसमें बीमारी, तंबाकू, शराब, पेशा, आय और दूसरी पॉलिसियाँ शामिल हैं।',
      example:
        'डायबिटीज़ बताने पर अतिरिक्त प्रीमियम लग सकता है। छिपाने पर शुरुआती वर्षों का क्लेम खारिज हो सकता है।',
      tip: 'हर सवाल ग्राहक की भाषा में पढ़कर सुनाएँ और उन्हीं का जवाब लिखें। खाली फ़ॉर्म पर दस्तखत कभी न लें।',
    },
    gu: {
      title: 'પૂરી માહિતી આપવી',
      summary: 'પ્રપોઝલ ફોર્મ જેટલું સાચું, ક્લેમ તેટલો મજબૂત.',
      explanation:
        'વીમો સંપૂર્ણ પ્રામાણિકતા પર ટકેલો છે: કંપનીના નિર્ણય પર અસર કરી શકે તેવી દરેક હકીકત વીમો લેનારે જણાવવી પડે છે. તેમાં બીમારી, તમાકુ, દારૂ, વ્યવસાય, આવક અને બીજી પોલિસીઓ આવે છે.',
      example:
        'ડાયાબિટીસ જણાવનાર ગ્રાહકને વધારાનું પ્રીમિયમ લાગી શકે. છુપાવનારનો શરૂઆતનાં વર્ષોનો ક્લેમ નામંજૂર થવાનું જોખમ રહે છે.',
      tip: 'દરેક પ્રશ્ન ગ્રાહકની ભાષામાં વાંચી સંભળાવો અને તેમનો જ જવાબ લખો. કોરા ફોર્મ પર ક્યારેય સહી ન લો.',
    },
  },
];
