import { convertToDevanagari } from '../../utils/text';

// Matches a name across Latin, Devanagari and Gujarati by its sound.
// A key is lower-case Latin in which `A` marks an Indic consonant's inherent vowel:
// Latin spellings keep it (Kamal) or drop it (Kamlesh), so it is optional in a match.

const INHERENT_VOWEL = 'A';
const VIRAMA = '्';

function createSoundMap(table: string): Map<string, string> {
  const entries = table.split(' ').flatMap(entry => {
    const [sound = '', letters = ''] = entry.split(':');
    return [...letters].map((letter): [string, string] => [letter, sound]);
  });
  return new Map(entries);
}

const CONSONANTS = createSoundMap(
  'k:क kh:ख g:ग gh:घ c:चछ j:जझ t:टठतथ d:डढदध n:ङञणन p:पफ b:बभ m:म y:य r:र l:लळ v:व s:शषस h:ह',
);
const VOWEL_SIGNS = createSoundMap('a:ा i:िी u:ुू ri:ृ e:ेॅ ai:ै o:ोॉ au:ौ');
const OTHER_LETTERS = createSoundMap(
  'a:अआ i:इई u:उऊ ri:ऋ e:एऍ ai:ऐ o:ओऑ au:औ n:ंँ h:ः',
);

/** Spellings that stand for one sound, in the order of application. */
const SPELLING_VARIANTS: [RegExp, string][] = [
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/ou/g, 'au'],
  [/([ae])o$/g, '$1v'],
  [/iy/g, 'i'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/f/g, 'p'],
  [/q/g, 'k'],
  [/x/g, 'ks'],
  [/ngh/g, 'nh'],
  [/m(?=[bp])/g, 'n'],
  [/([bcdgjkpst])h+/g, '$1'],
  [/([a-z])\1+/g, '$1'],
];

function transliterateWord(indicWord: string): string {
  const letters = [...convertToDevanagari(indicWord)];
  return letters
    .map((letter, index) => {
      const consonant = CONSONANTS.get(letter);
      if (!consonant) {
        return VOWEL_SIGNS.get(letter) ?? OTHER_LETTERS.get(letter) ?? '';
      }
      const nextLetter = letters[index + 1] ?? '';
      const hasInherentVowel =
        nextLetter !== VIRAMA && !VOWEL_SIGNS.has(nextLetter);
      return hasInherentVowel ? consonant + INHERENT_VOWEL : consonant;
    })
    .join('');
}

/** Names and cities repeat within a client book, so each word is converted once. */
const keysByWord = new Map<string, string>();

function getWordKey(word: string): string {
  const key = keysByWord.get(word) ?? createWordKey(word);
  keysByWord.set(word, key);
  return key;
}

function createWordKey(word: string): string {
  return SPELLING_VARIANTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    word.replace(/[\u0900-\u097F\u0A80-\u0AFF]+/g, transliterateWord),
  );
}

/** `normalizedText` is the output of `normalizeName`. */
export function createPhoneticKey(normalizedText: string): string {
  return normalizedText.split(' ').map(getWordKey).join(' ');
}

function createSoundPattern(sound: string): string {
  if (sound === 'a') {
    return '[aA]';
  }
  // Latin spellings write one sound both ways: Mistry, Mistri.
  const letter = /[iy]/.test(sound) ? '[iy]' : sound[0];
  return sound.endsWith(INHERENT_VOWEL) ? `${letter}[aA]?` : `${letter}A?`;
}

function createKeyPattern(key: string): string {
  return (key.match(/[a-z]A?/g) ?? []).map(createSoundPattern).join('');
}

/**
 * Returns a pattern for the phonetic keys that have a word starting like `normalizedWord`,
 * or null when the word has characters without a sound.
 */
export function createPhoneticPattern(normalizedWord: string): RegExp | null {
  const key = createPhoneticKey(normalizedWord);
  if (!/^[a-zA]+$/.test(key)) {
    return null;
  }
  // Gujarati writes "ahe" where Latin and Hindi write "eh": મહેતા, Mehta, मेहता.
  const keys = new Set([
    key,
    key.replace(/eh/g, 'Ahe'),
    key.replace(/Ahe/g, 'eh'),
  ]);
  return new RegExp(`(?:^| )(?:${[...keys].map(createKeyPattern).join('|')})`);
}
