import { getDocument, GlobalWorkerOptions, type PDFPageProxy } from 'pdfjs-dist';
import workerSource from 'pdfjs-dist/build/pdf.worker.min.mjs?raw';
import { useEffect, useEffectEvent, useRef, type ReactNode, type UIEvent } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../../src/services/device';

const RENDER_SCALE = 1.5;

// An inlined worker needs no request, so a saved PDF opens while the browser is offline.
GlobalWorkerOptions.workerSrc = URL.createObjectURL(
  new Blob([workerSource], { type: 'text/javascript' }),
);

export function PdfView(props: PdfViewProps): ReactNode {
  const { uri, initialPage, style, onPageChange } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const currentPageRef = useRef(initialPage);

  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    currentPageRef.current = Math.min(initialPage, canvases.length);
    containerRef.current?.replaceChildren(...canvases);
    containerRef.current?.scrollTo({ top: canvases[currentPageRef.current - 1]?.offsetTop });
    onPageChange(currentPageRef.current, canvases.length);
  });
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    const task = getDocument({ url: uri, isEvalSupported: false });
    task.promise
      .then(async pdf => {
        const pages = Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1));
        showPages(await Promise.all(pages.map(async page => renderPage(await page))));
      })
      .catch((error: Error) => {
        if (!task.destroyed) reportError(error);
      });
    return () => void task.destroy();
  }, [uri]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, scrollHeight, clientHeight, childElementCount: pageCount } = currentTarget;
    // The last page cannot reach the top edge, so the end of the scroll range counts as it.
    const isAtEnd = scrollTop + clientHeight >= scrollHeight - 1;
    const page = isAtEnd ? pageCount : Math.round((scrollTop / scrollHeight) * pageCount) + 1;
    if (page === currentPageRef.current) return;
    currentPageRef.current = page;
    onPageChange(page, pageCount);
  }

  return (
    <View style={style}>
      <div
        ref={containerRef}
        data-testid="pdf-pages"
        tabIndex={0}
        style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}
        onScroll={handleScroll}
      />
    </View>
  );
}

async function renderPage(page: PDFPageProxy): Promise<HTMLCanvasElement> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
  await page.render({ canvas, viewport }).promise;
  return canvas;
}
