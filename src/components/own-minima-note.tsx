import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';

type OwnMinimaNoteProps = { chips: { icao: string; ownMinima: { are: 'lower' | 'higher' } | null }[] };

// Under a row of weather chips, names those whose colour the pilot's own minima changed.
export function OwnMinimaNote({ chips }: OwnMinimaNoteProps): ReactNode {
  return (['lower', 'higher'] as const).map((are) => {
    const icaos = chips.filter(({ ownMinima }) => ownMinima?.are === are).map(({ icao }) => icao);
    if (icaos.length === 0) return null;
    return (
      <AppText key={are} variant="small" tone={are === 'lower' ? 'caution' : 'quiet'}>
        {uniq(icaos).join(', ')} by your {are} minima
      </AppText>
    );
  });
}
