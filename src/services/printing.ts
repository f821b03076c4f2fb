import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

import type { PaperOrientation } from '@/services/types';

// In points. Left alone, both systems print on US Letter with no margins.
const A4 = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };
const MARGIN = 40;

// iOS takes its margins from an option and Android from the page's own style.
function withMargins(html: string): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return { html, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } };
  }
  return { html: html.replace('</head>', `<style>@page { margin: ${MARGIN}pt; }</style></head>`) };
}

export async function printToPdf(html: string, orientation: PaperOrientation): Promise<Uint8Array> {
  // Without a text zoom, Android prints in the text size that the pilot chose for the phone.
  const { uri } = await printToFileAsync({ ...A4[orientation], ...withMargins(html), textZoom: 100 });
  const printed = new File(uri);
  return printed.bytes().finally(() => printed.delete());
}
