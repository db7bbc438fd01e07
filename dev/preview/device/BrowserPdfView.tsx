// Draws a stored PDF with PDF.js. Each page's text is its canvas's label.

import type { PdfViewProps } from '@voiela/mobile/src/context/deviceViews';
import {
  getDocument,
  GlobalWorkerOptions,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef } from 'react';
import { readFile } from './files';

GlobalWorkerOptions.workerSrc = workerUrl;

async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: 2 });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
  await page.render({ canvas, viewport }).promise;

  const { items } = await page.getTextContent();
  canvas.role = 'img';
  canvas.ariaLabel = items
    .map(item => ('str' in item ? item.str : ''))
    .join(' ');
  return canvas;
}

async function renderDocument(path: string): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument(await (await readFile(path)).arrayBuffer())
    .promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    canvases.push(await renderPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return canvases;
}

export default function BrowserPdfView({
  path,
  onLoad,
  onError,
}: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleLoad = useEffectEvent(onLoad);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderDocument(path).then(
      canvases => {
        if (!isCurrent) return;
        containerRef.current?.replaceChildren(...canvases);
        handleLoad(canvases.length);
      },
      (error: unknown) => isCurrent && handleError(error)
    );
    return () => {
      isCurrent = false;
    };
  }, [path]);

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label="PDF"
      tabIndex={0}
      style={{ flex: '1 1 0', overflow: 'auto', padding: 8 }}
    />
  );
}
