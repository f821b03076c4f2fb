import {
  grayscale,
  ParseSpeeds,
  PDFDocument,
  PDFInvalidObject,
  StandardFonts,
  type PDFPage,
} from '@cantoo/pdf-lib';

// In points, inside the margin of a printed page
const FOOTER = { side: 40, baseline: 22, size: 7.5 };

// Puts PDFs together into one. Adding resolves to the number of pages added.
export type PdfMerger = {
  // A published file, which is left as it is. Rejects, and adds nothing, when it can't be read.
  addPublished: (pdf: Uint8Array) => Promise<number>;
  // Pages that the phone printed, which have room for a footer. With no position, they go at the end.
  addPrinted: (pdf: Uint8Array, position?: number) => Promise<number>;
  countPages: (pdf: Uint8Array) => Promise<number>;
  // The front goes in last, because it says what became of each of the others.
  finish: (printedFront: Uint8Array, title: string) => Promise<Uint8Array>;
};

// The empty password opens a file that is locked only against editing.
function open(pdf: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(pdf, { password: '', parseSpeed: ParseSpeeds.Fast });
}

// The library passes over what it can't read, which would leave a page blank with no word of why.
async function openWhole(pdf: Uint8Array): Promise<PDFDocument> {
  const source = await open(pdf);
  // A trial copy holds only what the pages use.
  const trial = await PDFDocument.create();
  const pages = await trial.copyPages(source, source.getPageIndices());
  const hasGaps = trial.context
    .enumerateIndirectObjects()
    .some(([, part]) => part instanceof PDFInvalidObject);
  if (hasGaps || pages.length === 0) throw new Error('The PDF is damaged');
  return source;
}

export async function createPdfMerger(): Promise<PdfMerger> {
  const book = await PDFDocument.create();
  const printedPages = new Set<PDFPage>();

  async function insert(source: PDFDocument, position: number): Promise<PDFPage[]> {
    const pages = await book.copyPages(source, source.getPageIndices());
    return pages.map((page, index) => book.insertPage(position + index, page));
  }

  async function insertPrinted(pdf: Uint8Array, position: number): Promise<number> {
    const pages = await insert(await open(pdf), position);
    pages.forEach((page) => printedPages.add(page));
    return pages.length;
  }

  async function writeFooters(title: string): Promise<void> {
    const font = await book.embedFont(StandardFonts.Helvetica);
    const style = { font, size: FOOTER.size, y: FOOTER.baseline, color: grayscale(0.25) };
    book.getPages().forEach((page, index, pages) => {
      if (!printedPages.has(page)) return;
      const number = `Page ${index + 1} of ${pages.length}`;
      const numberX = page.getWidth() - FOOTER.side - font.widthOfTextAtSize(number, FOOTER.size);
      page.drawText(title, { ...style, x: FOOTER.side });
      page.drawText(number, { ...style, x: numberX });
    });
  }

  return {
    addPublished: async (pdf) => (await insert(await openWhole(pdf), book.getPageCount())).length,
    addPrinted: (pdf, position = book.getPageCount()) => insertPrinted(pdf, position),
    countPages: async (pdf) => (await open(pdf)).getPageCount(),
    async finish(printedFront, title) {
      await insertPrinted(printedFront, 0);
      await writeFooters(title);
      book.setTitle(title);
      book.setCreator('Chocks');
      return book.save({ useObjectStreams: false, objectsPerTick: ParseSpeeds.Fast });
    },
  };
}
