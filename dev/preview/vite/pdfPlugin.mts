import { chromium } from '@playwright/test';
import { text } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { findChromium } from '../../chromium.mts';

async function renderPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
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
