import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  'src/features/settings/licenses.json',
);

/** Development dependencies whose font files are copied into the app. */
const FONT_PACKAGES = [
  '@expo-google-fonts/inter',
  '@expo-google-fonts/noto-sans-devanagari',
  '@expo-google-fonts/noto-sans-gujarati',
];

interface PackageLicense {
  name: string;
  license: string;
  text: string;
}

/** Joins hard-wrapped lines, so that a narrow screen can wrap the paragraphs itself. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageLicense(name: string): PackageLicense {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const { license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  ) as { license: string };
  const texts = readdirSync(directory)
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .map(fileName =>
      unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')),
    );
  return {
    name,
    license,
    text:
      texts.join('\n\n') ||
      `${name} is distributed under the ${license} licence.`,
  };
}

const packageNames = [...Object.keys(dependencies), ...FONT_PACKAGES].sort();
writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify(packageNames.map(readPackageLicense), null, 2)}\n`,
);
