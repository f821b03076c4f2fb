import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { SwipeRow } from '@/components/swipe-row';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { DrawingPreview } from '@/scratch-pad/drawing-preview';
import type { Note } from '@/scratch-pad/notes';
import { openNote } from '@/scratch-pad/open-note';
import { useNoteActions } from '@/scratch-pad/use-note-actions';

const PREVIEW_LINES = 6;

export function NoteCard({ flightId, note }: { flightId: string; note: Note }): ReactNode {
  const { remove, discardDraft } = useNoteActions(note.kind, note.id);
  const isDraft = note.updatedUtc === null;
  const isText = note.kind === 'text';
  const noun = isText ? 'Note' : 'Drawing';
  const when = note.updatedUtc ? formatDayAndTime(note.updatedUtc) : 'Unsaved draft';

  return (
    <SwipeRow
      deleteLabel={isDraft ? 'Delete draft' : `Delete ${noun.toLowerCase()}`}
      onDelete={isDraft ? discardDraft : remove}
    >
      {(deleteAction) => (
        <Card
          {...deleteAction}
          aria-label={isText ? `${noun}, ${when}: ${note.text}` : `${noun}, ${when}`}
          className="gap-2 p-4"
          onPress={() => openNote(flightId, note.kind, note.id)}
        >
          <View className="flex-row items-center gap-1.5">
            <Icon name={isText ? 'align-left' : 'edit-2'} tone="quiet" size={14} />
            <AppText variant="caption" tone="quiet" className="flex-1">
              {noun}
            </AppText>
            {note.updatedUtc ? (
              <AppText variant="caption" tone="quiet">
                {when}
              </AppText>
            ) : (
              <Pill tone="action" label={when} />
            )}
          </View>
          {isText ? (
            <AppText numberOfLines={PREVIEW_LINES}>{note.text.trim()}</AppText>
          ) : (
            <DrawingPreview strokesJson={note.strokesJson} />
          )}
        </Card>
      )}
    </SwipeRow>
  );
}
