import { PDFDocument } from '@cantoo/pdf-lib';
import { useEffect, type ReactNode } from 'react';

import type { PdfViewProps } from '@/services/types';

async function countPages(uri: string): Promise<number> {
  const bytes = await (await fetch(uri)).arrayBuffer();
  return (await PDFDocument.load(bytes, { ignoreEncryption: true })).getPageCount();
}

export function PdfView({ uri, onError }: PdfViewProps): ReactNode {
  // The browser's viewer doesn't tell the page about a damaged file.
  useEffect(() => {
    countPages(uri).catch(onError);
  }, [uri, onError]);

  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
