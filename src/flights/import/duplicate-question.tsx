import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { ButtonProps } from '@/components/button';
import { QuestionSheet } from '@/components/question-sheet';
import { NOT_AVAILABLE } from '@/core/aviation/figures';
import type { FlightHeader, FlightPlan, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { planName } from '@/core/aviation/plan/plan-wording';
import { formatDay, formatDayAndTime } from '@/core/aviation/time-format';
import { describeRoute } from '@/flights/wording';
import type { Duplicate } from '@/sync/import-plan';

type DuplicateQuestionProps = {
  incoming: PlanDocument;
  duplicate: Duplicate;
  // With null, the file becomes a flight of its own.
  onImport: (replacedFlightId: string | null) => void;
  onClose: () => void;
};

function nameOf({ flightNumber, etdUtc }: FlightHeader): string {
  return `${flightNumber} on ${formatDay(etdUtc)}`;
}

function whyNotReplaced({ header, state, fileIs }: Duplicate): { title: string; detail: string } | null {
  const name = nameOf(header);
  if (state === 'closed') return { title: `${name} is closed`, detail: 'A closed flight can’t be replaced.' };
  if (fileIs === 'same')
    return { title: 'You already have this plan', detail: `${name} stays as it is, with all your entries.` };
  if (fileIs === 'older')
    return {
      title: 'This is an older plan',
      detail: `${name} keeps its newer one. To go back, dispatch must compute the plan again.`,
    };
  return null;
}

export function DuplicateQuestion({
  incoming,
  duplicate,
  onImport,
  onClose,
}: DuplicateQuestionProps): ReactNode {
  const { flight, header, revision, isSameRoute } = duplicate;
  const refusal = whyNotReplaced(duplicate);
  const replace: ButtonProps = {
    label: 'Replace',
    variant: isSameRoute ? 'filled' : 'soft',
    onPress: () => onImport(flight.id),
  };
  // Other airports usually mean another leg, so this leads.
  const keepBoth: ButtonProps = { label: 'Keep both', onPress: () => onImport(null) };

  return (
    <QuestionSheet
      title={refusal?.title ?? `Replace ${nameOf(header)}?`}
      detail={
        refusal?.detail ??
        'You already have a flight with this number and date. Replacing its plan keeps all your entries.'
      }
      answers={[...(isSameRoute ? [] : [keepBoth]), ...(refusal ? [] : [replace])]}
      onClose={onClose}
    >
      <View className="flex-row gap-2">
        <PlanFacts heading="On this phone" header={header} plan={revision?.plan} />
        <PlanFacts heading="In the file" header={incoming.header} plan={incoming.plan} />
      </View>
    </QuestionSheet>
  );
}

function PlanFacts({
  heading,
  header,
  plan,
}: {
  heading: string;
  header: FlightHeader;
  plan?: FlightPlan;
}): ReactNode {
  return (
    <View accessible className="flex-1 gap-1 rounded-button bg-well p-3">
      <AppText variant="caption" tone="quiet">
        {heading}
      </AppText>
      <AppText variant="figure">{describeRoute(header)}</AppText>
      <AppText variant="caption" tone="quiet" className="pt-1">
        {plan?.ofpNumber ? `${planName(plan)}, made` : 'Plan made'}
      </AppText>
      <AppText variant="mono">
        {plan?.computedUtc ? formatDayAndTime(plan.computedUtc) : NOT_AVAILABLE}
      </AppText>
    </View>
  );
}
