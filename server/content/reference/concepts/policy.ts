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
        '₹5 लाख की पॉलिसी पर ₹40 प्रति हज़ार बोनस मानें तो उस साल ₹20,000 जुड़ते हैं। यह क्लेम के साथ मिलता है और इस पर ब्याज नहीं बनता।',
      tip: 'बेनिफ़िट इलस्ट्रेशन में गारंटीड और बिना गारंटी वाले कॉलम अलग-अलग दिखाएँ।',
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
  },
];
