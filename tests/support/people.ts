function person<Role extends 'crew' | 'ops' | null>(id: string, name: string, role: Role) {
  return { id, name, role, email: `${id}@chocks.test`, password: `${id}-password` };
}

export const CAPTAIN = person('captain', 'Freya Lindqvist', 'crew');
export const FIRST_OFFICER = person('first-officer', 'Tomás Okafor', 'crew');
export const OTHER_PILOT = person('other-pilot', 'Mei Halloran', 'crew');
export const OPS = person('ops', 'Ravi Dunmore', 'ops');
export const NO_ROLE = person('no-role', 'Noor Castell', null);

export const EVERYONE = [CAPTAIN, FIRST_OFFICER, OTHER_PILOT, OPS, NO_ROLE];
