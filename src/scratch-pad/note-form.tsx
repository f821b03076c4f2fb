import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormFrame } from '@/components/form-frame';
import { FormInput } from '@/components/form-input';
import { noteFormSchema } from '@/scratch-pad/notes';
import { useNoteEditor } from '@/scratch-pad/use-note-editor';

export function NoteForm(): ReactNode {
  const { savedBody, openingBody, keepDraft, discardDraft, save, remove } = useNoteEditor('text');
  // The saved text stays the default, so a restored draft counts as unsaved work.
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: savedBody },
    values: { text: openingBody },
    resetOptions: { keepDefaultValues: true },
  });
  const deletion = { label: 'Delete note', question: 'Delete this note?', onDelete: remove };

  return (
    <FormFrame
      title={savedBody ? 'Edit note' : 'New note'}
      form={form}
      saveLabel="Save note"
      onSave={({ text }) => save(text)}
      onDiscard={discardDraft}
      deletion={savedBody ? deletion : undefined}
    >
      {/* Autocorrect would turn waypoints and abbreviations into words. */}
      <FormInput
        control={form.control}
        name="text"
        label="Note"
        placeholder="Frequency, stand, reminder…"
        multiline
        autoFocus={!openingBody}
        autoCorrect={false}
        onChangeText={keepDraft}
      />
    </FormFrame>
  );
}
