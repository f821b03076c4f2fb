import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { ButtonProps } from '@/components/button';
import { useToasts } from '@/components/toasts';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { checkFileSize, readPlanFile, type PlanFile } from '@/core/readers/plan/read-plan-file';
import { DuplicateQuestion } from '@/flights/import/duplicate-question';
import { SumErrorsSheet } from '@/flights/import/sum-errors-sheet';
import { waitingFile } from '@/flights/import/waiting-file';
import type { PickedFile } from '@/services/types';
import { useServices } from '@/store/hooks/use-app';
import type { Duplicate } from '@/sync/import-plan';
import { useSync } from '@/sync/use-sync';
import { haptic } from '@/utils/haptics';

type PlanImport = { importButton: ButtonProps; importQuestion: ReactNode };

export function usePlanImport(onImported: (flightId: string) => void): PlanImport {
  const { showToast, hideToast, runOrToast } = useToasts();
  const { pickPlanFile, openedFile } = useServices();
  const { findDuplicate, importPlan } = useSync();
  const [isReading, setIsReading] = useState(false);
  const [clash, setClash] = useState<{ plan: PlanFile; duplicate: Duplicate } | null>(null);
  const [unbalanced, setUnbalanced] = useState<PlanDocument | null>(null);

  function save(plan: PlanFile, replacedFlightId: string | null): void {
    const { document } = plan;
    onImported(importPlan(plan, replacedFlightId));
    haptic('done');
    if (document.plan.sumErrors.length > 0) setUnbalanced(document);
    else showToast(`${document.header.flightNumber} ${replacedFlightId ? 'has its new plan' : 'imported'}`);
  }

  async function read(file: PickedFile | null): Promise<void> {
    if (!file) return;
    checkFileSize(file.sizeBytes);
    const plan = readPlanFile(await file.read());
    const duplicate = findDuplicate(plan);
    if (duplicate) setClash({ plan, duplicate });
    else save(plan, null);
  }

  async function start(choose: () => Promise<PickedFile | null>): Promise<void> {
    hideToast();
    setIsReading(true);
    await runOrToast(() => choose().then(read));
    setIsReading(false);
  }

  const takeWaitingFile = useEffectEvent(() => {
    const uri = waitingFile.getState();
    if (!uri) return;
    waitingFile.setState(null, true);
    router.dismissTo('/');
    void start(async () => openedFile(uri));
  });

  useEffect(() => {
    // Once the navigator has mounted
    const timer = setTimeout(() => takeWaitingFile());
    const stop = waitingFile.subscribe(() => takeWaitingFile());
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, []);

  return {
    importButton: {
      label: 'Import plan',
      icon: 'file-plus',
      isBusy: isReading,
      onPress: () => start(pickPlanFile),
    },
    importQuestion: (
      <>
        {clash && (
          <DuplicateQuestion
            incoming={clash.plan.document}
            duplicate={clash.duplicate}
            onImport={(replacedFlightId) => runOrToast(() => save(clash.plan, replacedFlightId))}
            onClose={() => setClash(null)}
          />
        )}
        {unbalanced && <SumErrorsSheet document={unbalanced} onClose={() => setUnbalanced(null)} />}
      </>
    ),
  };
}
