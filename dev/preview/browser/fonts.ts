import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

const fontUrls = import.meta.glob<string>(
  [
    '../../../node_modules/@expo-google-fonts/inter/{400Regular,500Medium,600SemiBold,700Bold,800ExtraBold}/*.ttf',
    '../../../node_modules/@expo-google-fonts/noto-sans-*/{400Regular,600SemiBold,700Bold}/*.ttf',
  ],
  { eager: true, import: 'default', query: '?url', exhaustive: true },
);

/** `.../Inter_600SemiBold.ttf` has the PostScript name `Inter-SemiBold`. */
function getPostScriptName(path: string): string {
  return path.replace(/^.*\/(\w+)_\d{3}(\w+)\.ttf$/, '$1-$2');
}

const urlsByFamily = new Map(
  Object.entries(fontUrls).map(([path, url]) => [getPostScriptName(path), url]),
);

// A phone falls back to its system fonts for a script that the chosen family lacks.
const fallbackRanges = {
  NotoSansDevanagari: 'U+0900-097F',
  NotoSansGujarati: 'U+0A80-0AFF',
};

function createFontRules(family: string, url: string): string[] {
  const weight = family.endsWith('Bold') ? 'Bold' : 'Regular';
  const fallbackRules = Object.entries(fallbackRanges)
    .filter(([name]) => !family.startsWith(name))
    .map(
      ([name, range]) =>
        `@font-face { font-family: '${family}'; src: url('${urlsByFamily.get(`${name}-${weight}`)}'); unicode-range: ${range}; }`,
    );
  return [
    `@font-face { font-family: '${family}'; src: url('${url}'); }`,
    ...fallbackRules,
  ];
}

/** Resolves when the fonts are loaded, because a phone has them before the first layout. */
export async function loadFonts(): Promise<void> {
  const style = document.createElement('style');
  style.textContent = [
    `@font-face { font-family: 'Ionicons'; src: url('${ioniconsUrl}'); }`,
    ...[...urlsByFamily].flatMap(([family, url]) =>
      createFontRules(family, url),
    ),
  ].join('\n');
  document.head.append(style);
  await Promise.all(
    ['Ionicons', ...urlsByFamily.keys()].map(family =>
      document.fonts.load(`16px '${family}'`),
    ),
  );
}
