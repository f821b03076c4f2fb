import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { RowsCard } from '@/components/card';
import { describePartAge, PART_LABELS, type PartName } from '@/core/aviation/briefing/parts';
import { formatCount } from '@/core/aviation/figures';
import { planName } from '@/core/aviation/plan/plan-wording';
import { formatTime } from '@/core/aviation/time-format';
import type { BriefingPdfData } from '@/core/documents/briefing/briefing-data';
import { entriesOfKind } from '@/core/records/entries/merge';
import { savedRecalcs } from '@/core/records/flight/recalculations';
import { crewSignOffs } from '@/core/records/flight/sign-off';

type Line = { label: string; text: string; needsCare?: boolean };

// In the order that they are printed
const PRINTED_PARTS: PartName[] = ['opsNotices', 'weather', 'sigmets', 'notices', 'area', 'charts'];

function linesOf({ attention, entries, revision, parts, now }: BriefingPdfData): Line[] {
  const signOff = crewSignOffs(entries, revision.revisionId).at(-1);
  const otherwise =
    entriesOfKind(entries, 'signOff').length > 0 ? 'Signed for an earlier plan' : 'Not signed';
  return [
    {
      label: 'Needs attention',
      text: attention.length > 0 ? formatCount(attention.length, 'item') : 'Nothing flagged',
    },
    { label: 'Sign-off', text: signOff ? `Signed ${formatTime(signOff.madeUtc)}` : otherwise },
    { label: 'Flight plan', text: planName(revision.plan) },
    { label: 'Recalculations', text: `${savedRecalcs(entries, revision.revisionId).length || 'None'} saved` },
    { label: 'Navigation log', text: formatCount(revision.waypoints.length, 'waypoint') },
    ...PRINTED_PARTS.map((name) => {
      const { state, text } = describePartAge(parts[name], now);
      return { label: PART_LABELS[name], text, needsCare: state !== 'fresh' };
    }),
  ];
}

export function ContentsCard({ data }: { data: BriefingPdfData }): ReactNode {
  return (
    <RowsCard>
      {linesOf(data).map(({ label, text, needsCare }) => (
        <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-3 py-3">
          <AppText variant="label">{label}</AppText>
          <AppText variant="small" tone={needsCare ? 'caution' : 'quiet'}>
            {text}
          </AppText>
        </View>
      ))}
    </RowsCard>
  );
}
