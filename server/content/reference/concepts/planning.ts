import type { ConceptDefinition } from './definition.js';

export const PLANNING_CONCEPTS: ConceptDefinition[] = [
  {
    id: 'human-life-value',
    en: {
      title: 'Human life value',
      summary: 'How much cover replaces what an earner gives the family.',
      explanation:
        'Take yearly income, subtract what the earner spends on themselves, and find today’s value of that amount for each year to retirement. Add loans, then subtract savings and existing cover.',
      example:
        'A person gives the family ₹6 lakh a year and has 20 working years left. Discounted at 6%, that is worth about ₹69 lakh today.',
      tip: 'Ask: “If this income stopped, for how many years could the house run as it does now?” Let the client answer before you name a figure.',
    },
    hi: {
      title: 'मानव जीवन मूल्य',
      summary:
        'कमाने वाला परिवार को जो देता है, उसकी भरपाई के लिए कितना बीमा चाहिए।',
      explanation:
        'सालाना आय में से अपना निजी खर्च घटाएँ और रिटायरमेंट तक के हर साल की इस रकम का आज का मूल्य निकालें। इसमें कर्ज़ जोड़ें, फिर बचत और मौजूदा बीमा घटाएँ।',
      example:
        'कोई व्यक्ति परिवार को साल में ₹6 लाख देता है और 20 साल की नौकरी बाकी है। 6% की दर से इसका आज का मूल्य लगभग ₹69 लाख है।',
      tip: 'पूछें: “यह आय रुक जाए तो घर आज की तरह कितने साल चलेगा?” रकम बताने से पहले ग्राहक का जवाब सुनें।',
    },
  },
  {
    id: 'protection-first',
    en: {
      title: 'Protection first, then saving',
      summary: 'The order in which a family should build its finances.',
      explanation:
        'Start with an emergency fund, health cover and life cover. Then save for fixed goals, and only then for wealth. Without the first layer, one illness or death uses up all the others.',
      example:
        'A family saving ₹5,000 a month has put aside ₹1.2 lakh after two years. One ₹3 lakh hospital bill takes all of it and leaves a loan.',
      tip: 'Draw three steps on paper and ask the client to tick what they already have. Begin at the lowest empty step.',
    },
    hi: {
      title: 'पहले सुरक्षा, फिर बचत',
      summary: 'परिवार की आर्थिक नींव किस क्रम में बने।',
      explanation:
        'शुरुआत आपात कोष, स्वास्थ्य बीमा और जीवन बीमा से करें। फिर तय लक्ष्यों की बचत, और उसके बाद संपत्ति। पहली सीढ़ी न हो तो एक बीमारी या मृत्यु बाकी सब खत्म कर देती है।',
      example:
        '₹5,000 महीना बचाने वाला परिवार दो साल में ₹1.2 लाख जोड़ता है। अस्पताल का ₹3 लाख का एक बिल यह सब ले जाता है और कर्ज़ भी छोड़ जाता है।',
      tip: 'कागज़ पर तीन सीढ़ियाँ बनाकर पूछें कि क्या-क्या पहले से है। सबसे नीचे की खाली सीढ़ी से शुरू करें।',
    },
  },
  {
    id: 'education-fund',
    en: {
      title: 'A fund for a child’s education',
      summary: 'Work back from the year in which the fees fall due.',
      explanation:
        'Price the course today, raise it for inflation, and choose a term that ends before admission. Insure the earning parent for at least the same amount, so that the goal does not depend on their living to see it.',
      example:
        'A course that costs ₹10 lakh today costs about ₹31.7 lakh in 15 years if fees rise 8% a year.',
      tip: 'Use the child’s name and the admission year. Run the education calculator together and leave the result with the parents.',
    },
    hi: {
      title: 'बच्चे की पढ़ाई का कोष',
      summary: 'फ़ीस जिस साल लगेगी, वहाँ से पीछे की ओर हिसाब करें।',
      explanation:
        'कोर्स का आज का खर्च लें, उसमें महँगाई जोड़ें और ऐसी अवधि चुनें जो दाखिले से पहले पूरी हो। कमाने वाले अभिभावक का कम से कम उतना बीमा हो, ताकि लक्ष्य हर हाल में पूरा हो।',
      example:
        'फ़ीस हर साल 8% बढ़े तो आज ₹10 लाख का कोर्स 15 साल बाद लगभग ₹31.7 लाख का होगा।',
      tip: 'बच्चे का नाम और दाखिले का साल लेकर बात करें। शिक्षा कैलकुलेटर साथ बैठकर चलाएँ और नतीजा माता-पिता को दें।',
    },
  },
  {
    id: 'retirement-income',
    en: {
      title: 'A salary after retirement',
      summary: 'Fixed income for essentials, growth for the rest.',
      explanation:
        'Split retirement spending into essentials and extras. Meet essentials from income that cannot run out, such as a pension or annuity, and keep other savings growing against inflation.',
      example:
        'Expenses of ₹30,000 a month today become about ₹96,000 in 20 years at 6% inflation.',
      tip: 'Plan for the younger spouse’s lifetime, and ask who will pay for health cover once the employer stops.',
    },
    hi: {
      title: 'रिटायरमेंट के बाद भी तनख्वाह',
      summary: 'ज़रूरी खर्च के लिए तय आय, बाकी के लिए बढ़त।',
      explanation:
        'रिटायरमेंट के खर्च को ज़रूरी और शौक के खर्च में बाँटें। ज़रूरी खर्च पेंशन या एन्युटी जैसी कभी न रुकने वाली आय से चले, और बाकी बचत महँगाई के मुकाबले बढ़ती रहे।',
      example:
        '6% महँगाई पर आज का ₹30,000 मासिक खर्च 20 साल में लगभग ₹96,000 हो जाता है।',
      tip: 'योजना उम्र में छोटे जीवनसाथी के हिसाब से बनाएँ और पूछें कि नौकरी के बाद स्वास्थ्य बीमा कौन भरेगा।',
    },
  },
  {
    id: 'maturity-ladder',
    en: {
      title: 'A ladder of maturities',
      summary: 'Several smaller policies that mature in successive years.',
      explanation:
        'Instead of one large policy, take a few with terms a year apart. Money then arrives when each expense does, and one policy can be stopped in a hard year without losing the others.',
      example:
        'Four policies with terms of 15, 16, 17 and 18 years pay for the four years of a three-year-old’s degree.',
      tip: 'Compare the total premium with that of one policy. Smaller policies can miss the discount for a high sum assured.',
    },
    hi: {
      title: 'मैच्योरिटी की सीढ़ी',
      summary: 'कई छोटी पॉलिसियाँ, जो एक के बाद एक साल में पूरी हों।',
      explanation:
        'एक बड़ी पॉलिसी के बजाय एक-एक साल के अंतर वाली कुछ पॉलिसियाँ लें। पैसा खर्च के समय पर मिलता है, और तंगी में एक पॉलिसी रुके तो बाकी चलती रहती हैं।',
      example:
        'तीन साल के बच्चे के लिए 15, 16, 17 और 18 वर्ष की चार पॉलिसियाँ डिग्री के चारों साल का खर्च उठा सकती हैं।',
      tip: 'कुल प्रीमियम की तुलना एक पॉलिसी से करें। छोटी पॉलिसियों में बड़ी बीमा राशि वाली छूट शायद न मिले।',
    },
  },
  {
    id: 'loan-protection',
    en: {
      title: 'Leave the house, not the loan',
      summary: 'Cover that clears a debt if the borrower dies.',
      explanation:
        'A loan survives the borrower, and the lender can sell the security. Cover equal to the balance, on top of the family’s own cover, lets them keep the home.',
      example:
        'On a ₹50 lakh loan at 8.5% for 20 years, about ₹44 lakh is still owed after five years.',
      tip: 'Ask about every loan and guarantee. With joint borrowers, cover each one whose income pays the EMI.',
    },
    hi: {
      title: 'विरासत में घर दें, कर्ज़ नहीं',
      summary: 'कर्ज़दार के न रहने पर लोन चुका देने वाला बीमा।',
      explanation:
        'कर्ज़दार के जाने से कर्ज़ खत्म नहीं होता और बैंक गिरवी संपत्ति बेच सकता है। परिवार के बीमा के अलावा बकाया लोन जितना कवर हो तो घर परिवार के पास रहता है।',
      example:
        '8.5% पर 20 साल के ₹50 लाख के लोन में पाँच साल बाद भी लगभग ₹44 लाख बाकी रहते हैं।',
      tip: 'हर लोन और गारंटी के बारे में पूछें। संयुक्त लोन में उन सबका बीमा कराएँ जिनकी आय से EMI जाती है।',
    },
  },
  {
    id: 'cost-of-delay',
    en: {
      title: 'The cost of waiting',
      summary: 'A later start means a higher premium and less time to grow.',
      explanation:
        'Life premiums rise with entry age, and an illness in the meantime can bring an extra premium or a refusal. Savings lose their last and largest years of growth.',
      example:
        'At an assumed 8% a year, ₹1 lakh grows to about ₹6.85 lakh in 25 years, but to ₹4.66 lakh in 20.',
      tip: 'Show the numbers and leave the choice with the client. Never invent a deadline.',
    },
    hi: {
      title: 'देरी की कीमत',
      summary: 'देर से शुरुआत यानी ज़्यादा प्रीमियम और बढ़ने का कम समय।',
      explanation:
        'प्रवेश आयु के साथ प्रीमियम बढ़ता है, और इस बीच कोई बीमारी हो जाए तो अतिरिक्त प्रीमियम लग सकता है या बीमा मिलना मुश्किल हो सकता है। बचत भी अपने आखिरी और सबसे अच्छे साल खो देती है।',
      example:
        '8% सालाना मानें तो ₹1 लाख 25 साल में लगभग ₹6.85 लाख बनते हैं, पर 20 साल में केवल ₹4.66 लाख।',
      tip: 'आँकड़े दिखाएँ और फ़ैसला ग्राहक पर छोड़ें। झूठी आखिरी तारीख कभी न बताएँ।',
    },
  },
  {
    id: 'married-womens-property-act',
    en: {
      title: 'A policy under the MWP Act',
      summary: 'Reserves the policy money for a wife and children.',
      explanation:
        'A married man can take a policy on his own life under section 6 of the Married Women’s Property Act, 1874. It becomes a trust for his wife or children, outside his estate and normally beyond his creditors.',
      example:
        'A trader dies owing money to suppliers. The proceeds of his MWP policy go to his wife and are not used for the business debts.',
      tip: 'It is chosen with the proposal, and he gives up control of the policy. It does not protect a policy taken to defraud creditors.',
    },
    hi: {
      title: 'MWP अधिनियम के तहत पॉलिसी',
      summary: 'पॉलिसी की रकम केवल पत्नी और बच्चों के लिए सुरक्षित।',
      explanation:
        'विवाहित पुरुष, विवाहित महिला संपत्ति अधिनियम 1874 की धारा 6 के तहत अपना बीमा ले सकता है। पॉलिसी पत्नी या बच्चों का ट्रस्ट बन जाती है, उसकी संपत्ति का हिस्सा नहीं रहती और आम तौर पर लेनदार उस पर दावा नहीं कर सकते।',
      example:
        'एक व्यापारी की मृत्यु के समय सप्लायरों का पैसा बाकी है। MWP पॉलिसी की रकम पत्नी को मिलती है, कारोबार के कर्ज़ में नहीं जाती।',
      tip: 'यह विकल्प प्रस्ताव के समय चुना जाता है और पॉलिसी पर अपना नियंत्रण छोड़ना पड़ता है। लेनदारों को धोखा देने के लिए ली गई पॉलिसी को यह नहीं बचाता।',
    },
  },
];
