import type { TestAccount } from '../emulators/admin';

const password = 'chocks-away';

export const DEMO_LOGINS = {
  captain: {
    id: 'demo-captain',
    email: 'captain@chocks.test',
    name: 'Morag Lindsay',
    role: 'crew',
    password,
  },
  firstOfficer: {
    id: 'demo-first-officer',
    email: 'fo@chocks.test',
    name: 'Daniel Okafor',
    role: 'crew',
    password,
  },
  // Has no flights
  standby: { id: 'demo-standby', email: 'standby@chocks.test', name: 'Priya Raman', role: 'crew', password },
  ops: { id: 'demo-ops', email: 'ops@chocks.test', name: 'Ewan Tait', role: 'ops', password },
} satisfies Record<string, TestAccount>;
