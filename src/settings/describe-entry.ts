import type { Entry } from '@/core/records/entries/entry-schema';
import { statementOf } from '@/core/records/report/disagreements';

// "Takeoff: 7 Jan 10:15Z", "Briefing sign-off"
export function describeEntry(entry: Entry): string {
  switch (entry.kind) {
    case 'import':
      return 'Imported plan';
    case 'readMark':
      return `Ops notice marked ${entry.isRead ? 'read' : 'unread'}`;
    case 'minima':
      return `Minima for ${entry.icao === '*' ? 'all airfields' : entry.icao}${entry.value ? '' : ' removed'}`;
    case 'recalc':
      return 'Recalculation';
    case 'signOff':
      return 'Briefing sign-off';
    case 'note':
      return entry.value ? `Scratch Pad ${entry.value.kind}` : 'Scratch Pad note deleted';
    case 'close':
      return 'Flight closed';
    default: {
      const statement = statementOf(entry);
      return statement ? `${statement.subject}: ${statement.text}` : 'Log entry';
    }
  }
}
