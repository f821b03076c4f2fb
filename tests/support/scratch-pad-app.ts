import { sortBy } from 'es-toolkit';

import type { NoteContent } from '@/core/records/entries/note-bodies';

import { planXml } from '../../dev/demo/plan-xml';
import { launchApp, type App } from './app';
import { publishPlan, resetGround, storedDocuments, storeDocument } from './ground';
import { at, recorded } from './trip-entries';

// The captain's phone on a flight's Scratch Pad, with notes that they saved on another phone
export async function openScratchPad(...notes: NoteContent[]) {
  await resetGround(at('08:00'));
  const flightId = await publishPlan(planXml());
  const bodies = notes.map((value, index) => ({ kind: 'note' as const, noteId: `note-${index}`, value }));
  for (const entry of recorded(...bodies)) await storeDocument(`uploads/${entry.id}`, { ...entry, flightId });

  const app = await launchApp({ now: at('08:00') });
  const path = `/flights/${flightId}/scratch-pad`;
  await app.open(path);
  return Object.assign(app, {
    async reopen() {
      await app.restart();
      await app.open(path);
    },
  });
}

// Each version of each note that the ground has, oldest first
export async function sentNotes(app: App) {
  await app.sent();
  const notes = (await storedDocuments('uploads')).filter(({ kind }) => kind === 'note');
  return sortBy(notes, ['sequence']).map(({ value }) => value);
}
