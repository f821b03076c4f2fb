// Each control centre, with every state, Great Lake and stretch of coastal waters that it reaches into.
// A doubtful corner counts, since a SIGMET too many does less harm than one too few.
const STATES_BY_CENTRE = {
  KZAB: 'AZ CO KS NM OK TX',
  KZAU: 'IA IL IN LM MI MN MO OH WI',
  KZBW: 'CT LO MA ME NH NJ NY PA RI VT',
  KZDC: 'DC DE MD NC NJ PA SC VA WV',
  KZDV: 'AZ CO KS MT NE NM OK SD UT WY',
  KZFW: 'AR LA MS NM OK TX',
  KZHU: 'AL FL LA MS TX',
  KZID: 'IL IN KY OH TN VA WV',
  KZJX: 'AL FL GA NC SC',
  KZKC: 'AR CO IA IL IN KS KY MO NE OK TX',
  KZLA: 'AZ CA NV UT',
  KZLC: 'CA CO ID MT ND NV OR SD UT WY',
  KZMA: 'FL',
  KZME: 'AL AR IL IN KY LA MO MS OK TN',
  KZMP: 'IA KS LH LM LS MI MN MO MT ND NE SD WI',
  KZNY: 'CT DE MD NJ NY PA',
  KZOA: 'CA NV',
  KZOB: 'IN LE LH LO MD MI NY OH PA WV',
  KZSE: 'CA ID MT NV OR WA',
  KZTL: 'AL GA KY MS NC SC TN VA WV',
};

export function centresOver(states: string[]): string[] {
  return Object.entries(STATES_BY_CENTRE)
    .filter(([, covered]) => covered.split(' ').some((state) => states.includes(state)))
    .map(([centre]) => centre);
}
