import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { findChromium } from '../../chromium.mts';

const fontFamilies = ['Inter', 'Noto Sans Devanagari', 'Noto Sans Gujarati'];
const fontStyleNames = ['400Regular', '700Bold'];

function createFontRule(family: string, styleName: string): string {
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  const fileName = `${family.replaceAll(' ', '')}_${styleName}.ttf`;
  const font = readFileSync(
    `node_modules/@expo-google-fonts/${packageName}/${styleName}/${fileName}`,
    'base64',
  );
  return `@font-face { font-family: '${family}'; font-weight: ${parseInt(styleName, 10)}; src: url(data:font/ttf;base64,${font}); }`;
}

/** A phone has system fonts for Hindi and Gujarati, which this computer may lack. */
function createFontStyleElement(): string {
  const rules = fontFamilies.flatMap(family =>
    fontStyleNames.map(styleName => createFontRule(family, styleName)),
  );
  return `<style>${rules.join('')}</style>`;
}

async function renderPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html + createFontStyleElement());
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}

function addPdfRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/preview/pdf', (request, response) => {
    text(request)
      .then(renderPdf)
      .then(
        pdf => response.setHeader('Content-Type', 'application/pdf').end(pdf),
        error => response.writeHead(500).end(String(error)),
      );
  });
}

/** Prints HTML with headless Chromium, as the phone does with a web view. A page cannot do this itself. */
export function createPdfPlugin(): Plugin {
  return {
    name: 'preview-pdf',
    configureServer: addPdfRoute,
    configurePreviewServer: addPdfRoute,
  };
}
