import { createContext, useState, type ReactNode } from 'react';

import { useProvided } from '@/store/hooks/contexts';

type WhatIfDelay = { minutes: number; choose: (minutes: number) => void };

const WhatIfDelayContext = createContext<WhatIfDelay | null>(null);

// The delay lives only here, so it is never saved and ends when the pilot leaves the flight.
export function WhatIfDelayProvider({ children }: { children: ReactNode }): ReactNode {
  const [minutes, choose] = useState(0);
  return <WhatIfDelayContext value={{ minutes, choose }}>{children}</WhatIfDelayContext>;
}

export function useWhatIfDelay(): WhatIfDelay {
  return useProvided(WhatIfDelayContext, 'WhatIfDelayProvider');
}
