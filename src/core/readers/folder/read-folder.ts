import { partition } from 'es-toolkit';
import { strToU8 } from 'fflate';

import { binaryFormatOf, decodeText, isText } from '@/core/readers/files/bytes';
import { checkSize } from '@/core/readers/files/limits';
import { unpackFolder, type Member } from '@/core/readers/files/unpack-folder';
import { isXml, parseXml, type XmlElement } from '@/core/readers/files/xml-tree';
import { flightKeyOf, readDocuments } from '@/core/readers/folder/briefing-documents';
import { mergeContent, readAlone, withPlan, type ContentPart } from '@/core/readers/folder/file-content';
import { describeCharts, type Attachment } from '@/core/readers/folder/folder-charts';
import { newestPlan } from '@/core/readers/plan/read-plan-file';

type MemberContent = ContentPart & {
  attachment?: Attachment;
  tableOfContents?: XmlElement;
  isFirList?: boolean;
};

function readXmlMember(name: string, xml: string): MemberContent {
  const root = parseXml(xml);
  if (root.name === 'EFUSUB') return { ...flightKeyOf(root), tableOfContents: root };
  // A folder that was edited and zipped again fails its hashes, so only the zip's own checksums are used.
  if (root.name === 'hashfilelist') return {};

  const content = readDocuments(xml, root);
  const skipped = content.skipped.map((reason) => `${name}: ${reason}`);
  return { ...content, skipped, isFirList: root.name === 'AirspaceData' };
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
  const charts = describeCharts(
    members.flatMap(({ attachment }) => attachment ?? []),
    members.find(({ tableOfContents }) => tableOfContents)?.tableOfContents,
  );
  // AirspaceData comes first, because it alone has every FIR of the route in flying order.
  const [firLists, others] = partition(members, ({ isFirList = false }) => isFirList);
  const content = mergeContent([...firLists, { firs: plan?.document.firs, charts }, ...others]);
  return plan ? withPlan(plan, content) : content;
}
