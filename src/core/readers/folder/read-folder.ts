import { partition } from 'es-toolkit';
import { strToU8 } from 'fflate';

import { FILED_PLAN_TITLE } from '@/core/aviation/briefing/charts';
import { binaryFormatOf, checkEncoding, decodeText, isText } from '@/core/readers/files/bytes';
import { chartFormatOf } from '@/core/readers/files/chart-format';
import { checkSize } from '@/core/readers/files/limits';
import { unpackFolder, type Member } from '@/core/readers/files/unpack-folder';
import { documentsIn, first, paragraphsOf } from '@/core/readers/files/xml-paths';
import { isXml, parseXml } from '@/core/readers/files/xml-tree';
import { flightKeyOf, isBriefingDocument, readDocuments } from '@/core/readers/folder/briefing-documents';
import {
  mergeContent,
  readAlone,
  refuseIfNothingRead,
  withEncodingProblem,
  withPlan,
  type ContentPart,
} from '@/core/readers/folder/file-content';
import {
  describeCharts,
  listLeftOut,
  readTableOfContents,
  type Attachment,
  type TableOfContents,
} from '@/core/readers/folder/folder-charts';
import { newestPlan } from '@/core/readers/plan/read-plan-file';

type MemberContent = ContentPart & {
  attachment?: Attachment;
  tableOfContents?: TableOfContents;
  isFirList?: boolean;
  isUnknownKind?: boolean;
};

function readXmlMember({ name, bytes }: Member, xml: string): MemberContent {
  const root = parseXml(xml);
  if (root.name === 'EFUSUB') return { ...flightKeyOf(root), tableOfContents: readTableOfContents(root) };
  // A folder that was edited and zipped again fails its hashes, so only the zip's own checksums are used.
  if (root.name === 'hashfilelist') return {};

  const filedPlan = root.name === 'FlightPlanAtcIcao' && paragraphsOf(first(root, 'AtcMessageText'));
  if (filedPlan)
    return { attachment: { name, title: FILED_PLAN_TITLE, format: 'txt', bytes: strToU8(filedPlan) } };
  const content = withEncodingProblem(bytes, readDocuments(xml, root), name);
  const skipped = content.skipped.map((reason) => `${name}: ${reason}`);
  const isUnknownKind = !content.plan && ![root, ...documentsIn(root)].some(isBriefingDocument);
  return { ...content, skipped, isUnknownKind, isFirList: root.name === 'AirspaceData' };
}

// Members are told by content, because their names and the table of contents mislead.
function readMember({ name, bytes }: Member): MemberContent {
  checkSize('file', bytes.length);
  const format = binaryFormatOf(bytes);
  if (format && format !== 'zip') return { attachment: { name, format: chartFormatOf(bytes), bytes } };

  const text = decodeText(bytes);
  if (!isText(text))
    return { skipped: [`${name}: a phone cannot show this kind of file`], isUnknownKind: true };
  if (!text.trim()) return { skipped: [`${name}: it is empty`] };
  if (isXml(text)) return readXmlMember({ name, bytes }, text);
  checkEncoding(bytes);
  return { attachment: { name, format: 'txt', bytes: strToU8(text) } };
}

export function readFolder(zip: Uint8Array): ContentPart {
  const members: (MemberContent & { name: string })[] = unpackFolder(zip).map((member) => ({
    name: member.name,
    ...readAlone(member.name, () => readMember(member)),
  }));
  const plan = newestPlan(members.flatMap((member) => member.plan ?? []));
  const contents = members.find(({ tableOfContents }) => tableOfContents)?.tableOfContents;
  const charts = describeCharts(
    members.flatMap(({ attachment }) => attachment ?? []),
    contents,
  );
  const leftOut = members.flatMap(({ name, problems = [], isUnknownKind }) =>
    problems.length > 0 || isUnknownKind ? { name, isDamaged: problems.length > 0 } : [],
  );
  // A zip of weather and notices alone is no flight's folder.
  if (leftOut.length > 0 && (plan || charts.length > 0)) charts.push(listLeftOut(leftOut, contents));
  // AirspaceData comes first, because it alone has every FIR of the route in flying order.
  const [firLists, others] = partition(members, ({ isFirList = false }) => isFirList);
  const content = mergeContent([...firLists, { firs: plan?.document.firs, charts }, ...others]);
  return plan ? withPlan(plan, content) : refuseIfNothingRead(content);
}
