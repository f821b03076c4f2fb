import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SessionBanner } from '@/auth/session-banner';
import { SignOutButton } from '@/auth/sign-out-button';
import { useShareLog } from '@/auth/use-share-log';
import { AppText } from '@/components/app-text';
import { Card, RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { ScrollBody } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import { Segments } from '@/components/segments';
import { TabFrame } from '@/components/tab-frame';
import { useToasts } from '@/components/toasts';
import { Toggle } from '@/components/toggle';
import { formatCount } from '@/core/aviation/figures';
import { UploadsCard } from '@/settings/uploads-card';
import { usePilotStores } from '@/store/hooks/contexts';
import { usePreferences, useServices } from '@/store/hooks/use-app';
import { useMinima, usePilot } from '@/store/hooks/use-pilot';

const APPEARANCES = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsPage(): ReactNode {
  const { runOrToast } = useToasts();
  const pilot = usePilot();
  const { location } = useServices();
  const [{ appearance, isAlwaysKg }, changePreferences] = usePreferences();
  const consent = usePilotStores().sendsDiagnostics;
  const sendsDiagnostics = useStore(consent.state);
  const shareLog = useShareLog();
  const overrideCount = useMinima().filter(({ scope }) => scope === 'user').length;

  async function switchDiagnostics(isOn: boolean): Promise<void> {
    consent.save(isOn);
    if (isOn) await location.askPermission();
  }

  return (
    <TabFrame title="Settings">
      <ScrollBody>
        <SessionBanner />
        <RowsCard>
          <ListRow icon="user" title={pilot.name} detail={pilot.email} />
          <ListRow
            icon="sliders"
            title="Minima"
            detail={
              overrideCount > 0
                ? `Company values and ${formatCount(overrideCount, 'override')}`
                : 'Company values'
            }
            onPress={() => router.navigate('/minima')}
          />
        </RowsCard>

        <SectionLabel>Uploads</SectionLabel>
        <UploadsCard />

        <SectionLabel>This phone</SectionLabel>
        <Card className="gap-1 px-4 py-3">
          <AppText variant="strong">Theme</AppText>
          <Segments
            label="Theme"
            options={APPEARANCES}
            value={appearance}
            onChange={(chosen) => runOrToast(() => changePreferences({ appearance: chosen }))}
          />
        </Card>
        <RowsCard>
          <Toggle
            label="Always kg"
            detail="Shows and takes whole kg on every flight. Otherwise each flight uses its plan’s unit."
            isOn={isAlwaysKg}
            onChange={(isOn) => runOrToast(() => changePreferences({ isAlwaysKg: isOn }))}
          />
          <Toggle
            label="Anonymous diagnostics"
            detail="Sends counts of failed uploads and a position rounded to about 60 NM. Never who you are or what you fly."
            isOn={sendsDiagnostics}
            onChange={(isOn) => runOrToast(() => switchDiagnostics(isOn))}
          />
          <ListRow
            title="Share the app log"
            detail="What failed and why, for whoever helps you. It holds no notes or positions."
            onPress={shareLog}
          />
        </RowsCard>

        <SignOutButton />
        <AppText variant="caption" tone="quiet" className="text-center">
          Chocks {Constants.expoConfig?.version}
        </AppText>
      </ScrollBody>
    </TabFrame>
  );
}
