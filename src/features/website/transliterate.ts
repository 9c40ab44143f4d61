import { convertToDevanagari } from '../../utils/text';

const CONSONANTS: Record<string, string> = {
  क: 'k',
  ख: 'kh',
  ग: 'g',
  घ: 'gh',
  ङ: 'n',
  च: 'ch',
  छ: 'chh',
  ज: 'j',
  झ: 'jh',
  ञ: 'n',
  ट: 't',
  ठ: 'th',
  ड: 'd',
  ढ: 'dh',
  ण: 'n',
  त: 't',
  थ: 'th',
  द: 'd',
  ध: 'dh',
  न: 'n',
  प: 'p',
  फ: 'ph',
  ब: 'b',
  भ: 'bh',
  म: 'm',
  य: 'y',
  र: 'r',
  ल: 'l',
  ळ: 'l',
  व: 'v',
  श: 'sh',
  ष: 'sh',
  स: 's',
  ह: 'h',
};

/** Each replaces a consonant's inherent vowel; the virama replaces it with nothing. */
const VOWEL_SIGNS: Record<string, string> = {
  'ा': 'a',
  'ि': 'i',
  'ी': 'i',
  'ु': 'u',
  'ू': 'u',
  'ृ': 'ri',
  'े': 'e',
  'ै': 'ai',
  'ो': 'o',
  'ौ': 'au',
  'ॉ': 'o',
  '्': '',
};

const OTHER_LETTERS: Record<string, string> = {
  अ: 'a',
  आ: 'a',
  इ: 'i',
  ई: 'i',
  उ: 'u',
  ऊ: 'u',
  ऋ: 'ri',
  ए: 'e',
  ऐ: 'ai',
  ओ: 'o',
  औ: 'au',
  'ं': 'n',
  'ँ': 'n',
};

const INHERENT_VOWEL = 'A';

function transliterateWord(word: string): string {
  let latinText = '';
  for (const letter of word) {
    const consonant = CONSONANTS[letter];
    const vowelSign = VOWEL_SIGNS[letter];
    if (consonant) {
      latinText += consonant + INHERENT_VOWEL;
    } else if (vowelSign !== undefined) {
      latinText = latinText.replace(/A$/, '') + vowelSign;
    } else {
      latinText += OTHER_LETTERS[letter] ?? '';
    }
  }
  // The inherent vowel is silent at the end of a word, except after a cluster as in "Mahendra".
  return latinText.replace(/([aeiouA]n?[^aeiouA]h?)A$/, '$1').toLowerCase();
}

/** Spells Devanagari and Gujarati words in Latin letters, approximately. Other text is unchanged. */
export function transliterateText(text: string): string {
  return convertToDevanagari(text).replace(
    /[\u0900-\u097F]+/g,
    transliterateWord,
  );
}
