import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { PdfViewProps } from '../../../../src/platform/types';

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await getDocument({ url: uri, isEvalSupported: false }).promise;

  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 1.5 });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.dataset.testid = 'pdf-page';
    const canvasContext = canvas.getContext('2d');
    if (canvasContext) {
      await page.render({ canvasContext, viewport }).promise;
    }
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function PdfView({ uri, onError, style }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleError = useEffectEvent(() => onError());

  useEffect(() => {
    renderPages(uri).then(
      canvases => containerRef.current?.replaceChildren(...canvases),
      () => handleError(),
    );
  }, [uri]);

  return (
    <ScrollView style={style}>
      <div ref={containerRef} className="system-pdf" />
    </ScrollView>
  );
}
