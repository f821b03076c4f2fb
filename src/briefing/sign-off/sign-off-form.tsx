import { zodResolver } from '@hookform/resolvers/zod';
import { compact, union } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useBriefingToSign } from '@/briefing/changes/use-changes';
import { BasisCard } from '@/briefing/sign-off/basis-card';
import { LastLookCard } from '@/briefing/sign-off/last-look-card';
import { signOffFormSchema, type Signature } from '@/briefing/sign-off/signature';
import { useOwnRole } from '@/briefing/sign-off/use-sign-off';
import { usePageOpener } from '@/briefing/use-page-opener';
import { AppText } from '@/components/app-text';
import { RowsCard } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { FieldNote } from '@/components/field-note';
import { FormFrame } from '@/components/form-frame';
import { FormInput } from '@/components/form-input';
import { ListRow } from '@/components/list-row';
import { SectionLabel } from '@/components/section-label';
import { Segments } from '@/components/segments';
import { useToasts } from '@/components/toasts';
import { formatCount } from '@/core/aviation/figures';
import { CREW_ROLES } from '@/core/records/flight/crew';
import { signedBasis } from '@/core/records/flight/sign-off';
import { useBriefingStatus } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useOpsNotices, usePilot } from '@/store/hooks/use-pilot';
import { useSync } from '@/sync/use-sync';

export function SignOffForm(): ReactNode {
  const { showToast } = useToasts();
  const { flight, header, revisionId, entries } = useOpenFlight();
  const basis = signedBasis(revisionId, entries, useBriefingStatus(flight.id).parts);
  const { partVersions, keepSigned } = useBriefingToSign();
  const { record, checkFlight } = useSync();
  const { openPage } = usePageOpener();
  const unread = useOpsNotices().filter(({ isRead }) => !isRead).length;
  const own = useOwnRole();
  const roleOptions = union(CREW_ROLES, compact([own.role])).map((value) => ({ value, label: value }));
  const form = useForm({
    resolver: zodResolver(signOffFormSchema),
    defaultValues: { name: usePilot().name, crewRole: own.role ?? '', isReviewed: false },
  });
  const role = useController({ control: form.control, name: 'crewRole' });
  const reviewed = useController({ control: form.control, name: 'isReviewed' });

  useEffect(() => void checkFlight(flight.id), [checkFlight, flight.id]);

  // What is signed is what was on screen at the tap. If the ground has news, the record refuses it.
  async function sign({ name, crewRole }: Signature): Promise<void> {
    own.remember(crewRole);
    await checkFlight(flight.id);
    record(flight.id, { kind: 'signOff', name, crewRole, ...basis, partVersions }).forEach(keepSigned);
    showToast('Briefing signed off');
  }

  return (
    <FormFrame
      // A refusal that counts the unread notices goes when the count does. What was typed stays.
      key={unread}
      isModal={false}
      title="Sign off"
      subtitle={`${header.flightNumber} · this cannot be undone`}
      form={form}
      saveLabel="Sign off"
      onSave={sign}
    >
      {unread > 0 && (
        <RowsCard>
          <ListRow
            icon="mail"
            iconTone="caution"
            title={`Read ${formatCount(unread, 'ops notice')} first`}
            onPress={() => openPage('ops-notices')}
          />
        </RowsCard>
      )}
      <FormInput control={form.control} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <View className="gap-0.5">
        <AppText variant="label">Crew role</AppText>
        <Segments
          label="Crew role"
          options={roleOptions}
          value={role.field.value}
          onChange={role.field.onChange}
        />
        <FieldNote error={role.fieldState.error?.message} />
      </View>
      <Checkbox
        label="Briefing reviewed"
        isChecked={reviewed.field.value}
        error={reviewed.fieldState.error?.message}
        onChange={reviewed.field.onChange}
      />
      <View className="gap-3">
        <SectionLabel>What you are signing</SectionLabel>
        <LastLookCard />
        <BasisCard basis={basis} />
      </View>
    </FormFrame>
  );
}
