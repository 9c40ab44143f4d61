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
    gu: {
      title: 'માનવ જીવન મૂલ્ય',
      summary: 'કમાનાર પરિવારને જે આપે છે, તેની ભરપાઈ માટે કેટલો વીમો જોઈએ.',
      explanation:
        'વાર્ષિક આવકમાંથી કમાનારનો પોતાનો ખર્ચ બાદ કરો, અને નિવૃત્તિ સુધીના દરેક વર્ષની આ રકમનું આજનું મૂલ્ય કાઢો. તેમાં લોન ઉમેરો, પછી બચત અને હાલનો વીમો બાદ કરો.',
      example:
        'એક વ્યક્તિ પરિવારને વર્ષે ₹6 લાખ આપે છે અને તેનાં કમાણીનાં 20 વર્ષ બાકી છે. 6%ના દરે તેનું આજનું મૂલ્ય આશરે ₹69 લાખ થાય.',
      tip: 'પૂછો: “આ આવક બંધ થાય તો ઘર આજની જેમ કેટલાં વર્ષ ચાલે?” રકમ કહેતાં પહેલાં ગ્રાહકનો જવાબ સાંભળો.',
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
    gu: {
      title: 'પહેલાં સુરક્ષા, પછી બચત',
      summary: 'પરિવારે આર્થિક પાયો કયા ક્રમમાં બાંધવો જોઈએ.',
      explanation:
        'ઇમરજન્સી ફંડ, આરોગ્ય વીમા અને જીવન વીમાથી શરૂઆત કરો. પછી નક્કી લક્ષ્યો માટે બચત કરો, અને તે પછી જ સંપત્તિ માટે. પહેલું પગથિયું ન હોય તો એક બીમારી કે મૃત્યુ બાકીનું બધું વાપરી નાખે છે.',
      example:
        'મહિને ₹5,000 બચાવતા પરિવાર પાસે બે વર્ષે ₹1.2 લાખ ભેગા થાય છે. હોસ્પિટલનું ₹3 લાખનું એક બિલ આ બધું લઈ જાય છે અને ઉપરથી દેવું થાય છે.',
      tip: 'કાગળ પર ત્રણ પગથિયાં દોરો અને ગ્રાહક પાસે જે છે તેના પર નિશાની કરાવો. સૌથી નીચેના ખાલી પગથિયાથી શરૂ કરો.',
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
    gu: {
      title: 'બાળકના ભણતર માટે ફંડ',
      summary: 'ફી જે વર્ષે ભરવાની છે, ત્યાંથી ઊંધી ગણતરી કરો.',
      explanation:
        'કોર્સનો આજનો ખર્ચ જાણો, તેમાં મોંઘવારી ઉમેરો, અને પ્રવેશ પહેલાં પૂરી થતી મુદત પસંદ કરો. કમાનાર વાલીનો ઓછામાં ઓછી એટલી રકમનો વીમો લો, જેથી તેઓ ન રહે તો પણ લક્ષ્ય પૂરું થાય.',
      example:
        'ફી દર વર્ષે 8% વધે તો આજે ₹10 લાખનો કોર્સ 15 વર્ષ પછી આશરે ₹31.7 લાખનો થાય.',
      tip: 'બાળકનું નામ અને પ્રવેશનું વર્ષ લઈને વાત કરો. શિક્ષણનું કેલ્ક્યુલેટર સાથે બેસીને ચલાવો અને પરિણામ માતા-પિતાને આપો.',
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
    gu: {
      title: 'નિવૃત્તિ પછી પણ પગાર',
      summary: 'જરૂરી ખર્ચ માટે નક્કી આવક, બાકીના માટે વૃદ્ધિ.',
      explanation:
        'નિવૃત્તિના ખર્ચને જરૂરી અને વધારાના ખર્ચમાં વહેંચો. જરૂરી ખર્ચ પેન્શન કે એન્યુઇટી જેવી ક્યારેય ન ખૂટે તેવી આવકમાંથી કાઢો, અને બાકીની બચતને મોંઘવારી સામે વધવા દો.',
      example:
        '6% મોંઘવારીએ આજનો મહિને ₹30,000નો ખર્ચ 20 વર્ષમાં આશરે ₹96,000 થઈ જાય.',
      tip: 'ઉંમરમાં નાના જીવનસાથીના આયુષ્ય પ્રમાણે આયોજન કરો, અને પૂછો કે નોકરીનો આરોગ્ય વીમો બંધ થયા પછી પ્રીમિયમ કોણ ભરશે.',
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
    gu: {
      title: 'પાકતી પોલિસીઓની સીડી',
      summary: 'ઘણી નાની પોલિસી, જે એક પછી એક વર્ષે પાકે.',
      explanation:
        'એક મોટી પોલિસીને બદલે એક-એક વર્ષના અંતરની મુદતવાળી થોડી પોલિસી લો. આથી દરેક ખર્ચના સમયે રકમ મળે છે, અને મુશ્કેલ વર્ષમાં બાકીની ગુમાવ્યા વગર એક પોલિસી બંધ કરી શકાય છે.',
      example:
        '15, 16, 17 અને 18 વર્ષની મુદતવાળી ચાર પોલિસી, આજે ત્રણ વર્ષના બાળકની ડિગ્રીનાં ચાર વર્ષનો ખર્ચ આપે છે.',
      tip: 'કુલ પ્રીમિયમને એક પોલિસીના પ્રીમિયમ સાથે સરખાવો. નાની પોલિસીમાં મોટી વીમા રકમની છૂટ ન પણ મળે.',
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
    gu: {
      title: 'વારસામાં ઘર આપો, લોન નહીં',
      summary: 'લોન લેનાર ન રહે તો દેવું ચૂકવી દેતો વીમો.',
      explanation:
        'લોન લેનારના મૃત્યુ પછી પણ લોન ઊભી રહે છે, અને ધિરાણકર્તા ગીરો મિલકત વેચી શકે છે. પરિવારના પોતાના વીમા ઉપરાંત બાકી લોન જેટલું કવર હોય તો ઘર પરિવાર પાસે રહે છે.',
      example:
        '8.5%ના દરે 20 વર્ષની ₹50 લાખની લોનમાં પાંચ વર્ષ પછી પણ આશરે ₹44 લાખ બાકી હોય છે.',
      tip: 'દરેક લોન અને જામીનગીરી વિશે પૂછો. સંયુક્ત લોનમાં જેની આવકથી EMI ભરાય છે તે દરેકનો વીમો લો.',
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
    gu: {
      title: 'મોડું કરવાની કિંમત',
      summary: 'મોડી શરૂઆત એટલે વધુ પ્રીમિયમ અને વધવા માટે ઓછો સમય.',
      explanation:
        'પ્રવેશ ઉંમર સાથે જીવન વીમાનું પ્રીમિયમ વધે છે, અને વચ્ચે બીમારી આવે તો વધારાનું પ્રીમિયમ લાગી શકે કે વીમો ન પણ મળે. બચત તેની વૃદ્ધિનાં છેલ્લાં અને સૌથી મોટાં વર્ષ ગુમાવે છે.',
      example:
        'વાર્ષિક 8%ની ધારણાએ ₹1 લાખ 25 વર્ષમાં આશરે ₹6.85 લાખ થાય, પણ 20 વર્ષમાં ₹4.66 લાખ જ થાય.',
      tip: 'આંકડા બતાવો અને નિર્ણય ગ્રાહક પર છોડો. ખોટી છેલ્લી તારીખ ક્યારેય ન કહો.',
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
    gu: {
      title: 'MWP કાયદા હેઠળ પોલિસી',
      summary: 'પોલિસીની રકમ પત્ની અને બાળકો માટે સુરક્ષિત રાખે છે.',
      explanation:
        'પરિણીત પુરુષ મેરિડ વિમેન્સ પ્રોપર્ટી એક્ટ, 1874ની કલમ 6 હેઠળ પોતાના જીવન પર પોલિસી લઈ શકે છે. તે પત્ની કે બાળકો માટેનું ટ્રસ્ટ બને છે, તેની મિલકતનો ભાગ રહેતી નથી અને સામાન્ય રીતે લેણદારોની પહોંચ બહાર રહે છે.',
      example:
        'એક વેપારી સપ્લાયરોનું દેવું મૂકીને મૃત્યુ પામે છે. તેની MWP પોલિસીની રકમ પત્નીને મળે છે અને ધંધાના દેવામાં વપરાતી નથી.',
      tip: 'આ વિકલ્પ પ્રપોઝલ વખતે પસંદ થાય છે, અને પોલિસી લેનાર તેના પરનો અધિકાર છોડે છે. લેણદારોને છેતરવા લીધેલી પોલિસીને આ રક્ષણ મળતું નથી.',
    },
  },
];
