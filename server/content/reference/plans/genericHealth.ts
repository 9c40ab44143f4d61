import type { GenericPlanDefinition } from './definition.js';

export const GENERIC_HEALTH_PLANS: GenericPlanDefinition[] = [
  {
    id: 'family-health-plan',
    planType: 'health',
    en: {
      title: 'Family health insurance',
      summary: 'Pays hospital bills for the whole family from one sum insured.',
      features: [
        'Treatment is cashless at network hospitals, or reimbursed afterwards.',
        'The sum insured is shared, and renews each policy year.',
      ],
      audience: 'Every family, including one with cover from an employer.',
      caution:
        'Explain waiting periods, room limits, co-payment and exclusions. Declare every existing illness.',
    },
    hi: {
      title: 'परिवार का स्वास्थ्य बीमा',
      summary: 'एक ही बीमा राशि से पूरे परिवार का अस्पताल खर्च।',
      features: [
        'नेटवर्क अस्पताल में इलाज कैशलेस होता है, या खर्च बाद में लौटाया जाता है।',
        'बीमा राशि सब सदस्यों में साझा होती है और हर पॉलिसी वर्ष में नई मिलती है।',
      ],
      audience: 'हर परिवार, चाहे नौकरी से बीमा मिला हो।',
      caution:
        'प्रतीक्षा अवधि, कमरे की सीमा, को-पेमेंट और अपवाद समझाएँ। हर मौजूदा बीमारी बताना ज़रूरी है।',
    },
    gu: {
      title: 'પરિવારનો આરોગ્ય વીમો',
      summary: 'એક જ વીમા રકમમાંથી આખા પરિવારનો હોસ્પિટલનો ખર્ચ.',
      features: [
        'નેટવર્ક હોસ્પિટલમાં સારવાર કેશલેસ થાય છે, અથવા ખર્ચ પછીથી પરત મળે છે.',
        'વીમા રકમ બધા સભ્યો વચ્ચે સહિયારી હોય છે અને દરેક પોલિસી વર્ષે નવી મળે છે.',
      ],
      audience: 'દરેક પરિવાર, નોકરીમાંથી વીમો મળ્યો હોય તો પણ.',
      caution:
        'વેઇટિંગ પિરિયડ, રૂમની મર્યાદા, કો-પેમેન્ટ અને બાકાત બાબતો સમજાવો. હાલની દરેક બીમારી જણાવવી જરૂરી છે.',
    },
  },
  {
    id: 'critical-illness-plan',
    planType: 'health',
    en: {
      title: 'Critical illness cover',
      summary: 'A lump sum on diagnosis of a listed serious illness.',
      features: [
        'The amount is fixed and does not depend on hospital bills.',
        'It can replace income or pay EMIs during recovery.',
      ],
      audience:
        'An earner, especially a self-employed one, who already has hospital cover.',
      caution:
        'Only listed illnesses of the defined severity are paid, after the waiting and survival periods.',
    },
    hi: {
      title: 'गंभीर बीमारी बीमा',
      summary: 'सूची में शामिल गंभीर बीमारी का पता चलने पर एकमुश्त राशि।',
      features: [
        'राशि तय होती है, अस्पताल के बिल पर निर्भर नहीं।',
        'इलाज के दौरान इससे घर का खर्च या EMI चल सकती है।',
      ],
      audience:
        'कमाने वाले, खासकर अपना काम करने वाले, जिनके पास अस्पताल का बीमा पहले से है।',
      caution:
        'भुगतान केवल सूचीबद्ध बीमारी और तय गंभीरता पर, प्रतीक्षा और सर्वाइवल अवधि के बाद होता है।',
    },
    gu: {
      title: 'ગંભીર બીમારીનો વીમો',
      summary: 'યાદીમાં સામેલ ગંભીર બીમારીનું નિદાન થતાં એકસામટી રકમ.',
      features: [
        'રકમ નક્કી હોય છે, હોસ્પિટલના બિલ પર આધાર રાખતી નથી.',
        'સાજા થવાના સમયમાં તેનાથી ઘરખર્ચ કે EMI ચાલી શકે છે.',
      ],
      audience:
        'કમાનારા, ખાસ કરીને પોતાનો ધંધો કરનારા, જેમની પાસે હોસ્પિટલનો વીમો પહેલેથી છે.',
      caution:
        'ચુકવણી ફક્ત યાદીની બીમારી અને નક્કી ગંભીરતા પર, વેઇટિંગ અને સર્વાઇવલ પિરિયડ પછી થાય છે.',
    },
  },
];
