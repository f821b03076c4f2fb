import { partition } from 'es-toolkit';
import { strToU8 } from 'fflate';

import { binaryFormatOf, decodeText, isText } from '@/aviation/files/bytes';
import { contentOfPlan, mergeContent, readAlone, type ContentPart } from '@/aviation/files/file-content';
import { checkSize } from '@/aviation/files/limits';
import { unpackFolder, type Member } from '@/aviation/files/unpack-folder';
import { documentsIn } from '@/aviation/files/xml-paths';
import { isXml, parseXml, type XmlElement } from '@/aviation/files/xml-tree';
import {
  flightOfDocument,
  isBriefingDocument,
  readBriefingDocument,
} from '@/aviation/folder/briefing-documents';
import { describeCharts, type Attachment } from '@/aviation/folder/folder-charts';
import { withFurtherAirfields } from '@/aviation/plan/airfields';
import { looksLikePlan, newestPlan, planFileOf } from '@/aviation/plan/read-plan-file';

type MemberContent = ContentPart & {
  attachment?: Attachment;
  tableOfContents?: XmlElement;
  isFirList?: boolean;
};

function readXmlMember(name: string, xml: string): MemberContent {
  if (looksLikePlan(xml)) return { plan: planFileOf(xml) };
  const root = parseXml(xml);
  if (root.name === 'EFUSUB') return { ...flightOfDocument(root), tableOfContents: root };
  // A folder that was edited and zipped again fails its hashes, so only the zip's own checksums are used.
  if (root.name === 'hashfilelist') return {};

  const documents = documentsIn(root).filter(isBriefingDocument);
  if (documents.length === 0)
    return { skipped: [`${name}: <${root.name}> is a kind of document that Chocks does not read`] };
  return { ...mergeContent(documents.map(readBriefingDocument)), isFirList: root.name === 'AirspaceData' };
}

// Members are told by content, because their names and the table of contents mislead.
function readMember({ name, bytes }: Member): MemberContent {
  checkSize('file', bytes.length);
  const format = binaryFormatOf(bytes);
  if (format && format !== 'zip') return { attachment: { name, format, bytes } };

  const text = decodeText(bytes);
  if (!isText(text)) return { skipped: [`${name}: a phone cannot show this kind of file`] };
  if (!text.trim()) return { skipped: [`${name}: it is empty`] };
  return isXml(text)
    ? readXmlMember(name, text)
    : { attachment: { name, format: 'txt', bytes: strToU8(text) } };
}

export function readFolder(zip: Uint8Array): ContentPart {
  const members: MemberContent[] = unpackFolder(zip).map((member) =>
    readAlone(member.name, () => readMember(member)),
  );
  const plan = newestPlan(members.flatMap((member) => member.plan ?? []));
  const planPart = plan ? contentOfPlan(plan) : {};
  // AirspaceData comes first, because it alone has every FIR of the route in flying order.
  const [firLists, others] = partition(members, ({ isFirList = false }) => isFirList);
  const content = mergeContent([...firLists, planPart, ...others]);
  return {
    ...content,
    flight: planPart.flight ?? content.flight,
    airfields: plan ? withFurtherAirfields(plan.document.airfields, content.airfields) : content.airfields,
    charts: describeCharts(
      members.flatMap(({ attachment }) => attachment ?? []),
      members.find(({ tableOfContents }) => tableOfContents)?.tableOfContents,
    ),
  };
}
