import { PageSizes, PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib';

const MARGIN = 56;
const BLUE = rgb(0.08, 0.34, 0.62);

const SECTIONS: [heading: string, body: string][] = [
  [
    'Before leaving the crew room',
    'Read the newest SNOWTAM for the destination and each alternate. A report more than two hours old in falling snow should be confirmed with the tower before descent.',
  ],
  [
    'De-icing',
    'Order de-icing at least 25 minutes before off-block. Holdover time runs from the start of the final application. Record any wait for the rig under delay code 75.',
  ],
  [
    'Taxiing',
    'Keep both engines running and stay below 10 kt on contaminated taxiways, and below 5 kt in turns. Leave the flaps up until the holding point.',
  ],
  [
    'Landing',
    'Work out the landing distance from the lowest runway condition code of the three thirds. Report braking that is worse than the code suggests.',
  ],
  [
    'Fuel',
    'Snow clearing closes a runway for about 20 minutes at a time. Dispatch adds holding fuel when snow is forecast. Give the reason for any further uplift in the journey log.',
  ],
];

export async function winterBulletin(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage(PageSizes.A4);
  const { width, height } = page.getSize();
  const column = { x: MARGIN, maxWidth: width - 2 * MARGIN, lineHeight: 17 };
  const white = rgb(1, 1, 1);

  page.drawRectangle({ x: 0, y: height - 130, width, height: 130, color: BLUE });
  page.drawText('Winter operations bulletin', {
    ...column,
    y: height - 76,
    size: 26,
    font: bold,
    color: white,
  });
  page.drawText('Invented. Not for flight.', {
    ...column,
    y: height - 102,
    size: 12,
    font: regular,
    color: white,
  });
  SECTIONS.forEach(([heading, body], index) => {
    const y = height - 185 - index * 96;
    page.drawText(`${index + 1}. ${heading}`, { ...column, y, size: 15, font: bold, color: BLUE });
    page.drawText(body, { ...column, y: y - 24, size: 12, font: regular });
  });
  return pdf.save();
}
