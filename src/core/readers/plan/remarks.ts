import { compact, partition } from 'es-toolkit';

import type { Defect, PlanRemark } from '@/core/aviation/plan/detail-schemas';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import {
  all,
  attribute,
  first,
  paragraphsOf,
  textAt,
  type MaybeElement,
} from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';

type Remarks = Pick<FlightPlan, 'remarks' | 'remarksByKind' | 'defects' | 'filedAtcPlan' | 'dispatcher'>;

// "Landing mass penalty 900 kg: Lowers the landing limit"
function effectOf(effect: XmlElement): string {
  const name = compact(['identifier', 'value', 'unit'].map((key) => attribute(effect, key))).join(' ');
  const description = textAt(effect, 'Description');
  const isRepeat = description?.toLowerCase() === name.toLowerCase();
  return compact([!isRepeat && name, description]).join(': ');
}

function readDefect(item: XmlElement): Defect {
  return {
    kind: attribute(item, 'mELCDLType'),
    reference: textAt(item, 'ReferenceId'),
    title: textAt(item, 'Title'),
    notes: compact([
      ...all(item, 'Remarks/Remark').map(paragraphsOf),
      ...all(item, 'Effects/Effect').map(effectOf),
    ]),
  };
}

function remarksUnder(parent: MaybeElement): PlanRemark[] {
  return all(parent, 'Remarks/Remark')
    .map((remark) => ({ kind: attribute(remark, 'remarkType'), text: paragraphsOf(remark) }))
    .filter(({ text }) => text);
}

export function readRemarks(plan: XmlElement): Remarks {
  const remarks = remarksUnder(plan);
  const [filed, others] = partition(remarks, ({ kind }) => kind?.toUpperCase() === 'ATC');
  const defects = all(plan, 'FlightPlanHeader/MELCDLItems/MELCDLItem').map(readDefect);
  const author = first(plan, 'FlightPlanHeader/AuthorInformation');
  return {
    remarks: compact([
      ...remarks.map(({ text }) => text),
      ...defects.map(({ kind, reference, title }) => compact([kind, reference, title]).join(' ')),
    ]),
    // The remarks on weights give the runway and weather that this flight's limits assume.
    remarksByKind: [...others, ...remarksUnder(first(plan, 'WeightHeader'))],
    defects,
    filedAtcPlan: filed.map(({ text }) => text).join('\n\n') || null,
    dispatcher: {
      name: textAt(author, 'AuthorName'),
      office: textAt(author, 'AuthorContact/DispatchOffice'),
      phone: textAt(author, 'AuthorContact/PhoneNumber'),
    },
  };
}
