import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { RowsCard } from '@/components/card';
import { FootBar } from '@/components/foot-bar';
import { Footnote } from '@/components/footnote';
import { ListRow } from '@/components/list-row';
import { PageFrame } from '@/components/page-frame';
import { ScrollBody } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import { describePartAge } from '@/core/aviation/briefing/parts';
import { formatFigure } from '@/core/aviation/figures';
import { companyMinimaFor, type Minima } from '@/core/aviation/weather/minima';
import { isBelow, placeName } from '@/settings/minima/minima-rules';
import { usePilotStores } from '@/store/hooks/contexts';
import { useNow } from '@/store/hooks/use-app';
import { useMinima } from '@/store/hooks/use-pilot';

export function MinimaPage(): ReactNode {
  const minima = sortBy(useMinima(), ['icao']);
  const company = minima.filter(({ scope }) => scope === 'company');
  const overrides = minima.filter(({ scope }) => scope === 'user');

  return (
    <PageFrame isBare title="Minima" subtitle="What turns weather amber or red">
      <ScrollBody>
        <SectionLabel>Your overrides</SectionLabel>
        <RowsCard>
          {overrides.length === 0 && (
            <ListRow
              icon="sliders"
              iconTone="quiet"
              title="No overrides"
              detail="The company’s minima apply."
            />
          )}
          {overrides.map((own) => (
            <ListRow
              key={own.icao}
              title={placeName(own.icao)}
              detail={
                isBelow(own, companyMinimaFor(own.icao, minima)) ? 'Below the company’s minima' : undefined
              }
              detailTone="caution"
              onPress={() => router.navigate({ pathname: '/forms/minima', params: { icao: own.icao } })}
            >
              <ThresholdLines minima={own} />
            </ListRow>
          ))}
        </RowsCard>
        <SectionLabel>Company</SectionLabel>
        <CompanyAgeBanner />
        <RowsCard>
          {company.map((entry) => (
            <ListRow key={entry.icao} title={placeName(entry.icao)}>
              <ThresholdLines minima={entry} />
            </ListRow>
          ))}
        </RowsCard>
        <Footnote>
          An airfield’s own minima come before those for all airfields. For the same place, yours come before
          the company’s.
        </Footnote>
      </ScrollBody>
      <FootBar>
        <Button icon="plus" label="Add override" onPress={() => router.navigate('/forms/minima')} />
      </FootBar>
    </PageFrame>
  );
}

function CompanyAgeBanner(): ReactNode {
  const { company } = usePilotStores();
  const { state, text } = describePartAge(useStore(company.status.state).minima, useNow());
  if (state === 'fresh') return null;

  const message = state === 'missing' ? 'Not received, so these are the app’s defaults.' : text;
  return <Banner tone="caution" icon="clock" message={message} />;
}

function ThresholdLines({ minima }: { minima: Minima }): ReactNode {
  const lines = [
    { colour: 'Red', metres: minima.redVisM, feet: minima.redCeilFt },
    { colour: 'Amber', metres: minima.amberVisM, feet: minima.amberCeilFt },
  ];

  return lines.map(({ colour, metres, feet }) => (
    <View key={colour} className="flex-row flex-wrap gap-x-2 pt-1">
      <AppText variant="small" tone="quiet" className="min-w-24">
        {colour} below
      </AppText>
      <AppText variant="mono">
        {formatFigure(metres)} m / {formatFigure(feet)} ft
      </AppText>
    </View>
  ));
}
