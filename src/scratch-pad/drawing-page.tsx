import type { ReactNode } from 'react';

import { PageFrame } from '@/components/page-frame';
import { FailedState } from '@/components/states';
import { readDrawing } from '@/scratch-pad/drawing';
import { DrawingEditor } from '@/scratch-pad/drawing-editor';
import { useNoBackSwipe } from '@/scratch-pad/use-no-back-swipe';
import { useNoteEditor } from '@/scratch-pad/use-note-editor';

export function DrawingPage(): ReactNode {
  const editor = useNoteEditor('drawing');
  const opened = readDrawing(editor.openingBody);
  useNoBackSwipe();

  if (editor.openingBody && !opened) {
    return (
      <PageFrame title="Drawing">
        <FailedState
          title="This drawing is damaged"
          detail="Go back, and swipe it to the left to delete it."
        />
      </PageFrame>
    );
  }
  return <DrawingEditor editor={editor} opened={opened} />;
}
