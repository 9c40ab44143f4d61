import { openSync, type Font } from 'fontkit';
import path from 'node:path';
import type { Script } from '../../src/utils/text';

const BOLD_FONT_FILES: Record<Script, string> = {
  latin: 'inter/700Bold/Inter_700Bold.ttf',
  devanagari: 'noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf',
  gujarati: 'noto-sans-gujarati/700Bold/NotoSansGujarati_700Bold.ttf',
};

export function openBoldFont(script: Script): Font {
  return openSync(
    path.resolve('node_modules/@expo-google-fonts', BOLD_FONT_FILES[script]),
  ) as Font;
}
