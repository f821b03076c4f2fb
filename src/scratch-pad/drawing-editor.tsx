import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FootBar } from '@/components/foot-bar';
import { IconButton } from '@/components/icon-button';
import { Measured } from '@/components/measured';
import { PageFrame } from '@/components/page-frame';
import { Segments } from '@/components/segments';
import { useToasts } from '@/components/toasts';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { DeleteDrawingButton } from '@/scratch-pad/delete-drawing-button';
import { hasInk, roomIn, sheetHeightFor, type Drawing, type Room, type Tool } from '@/scratch-pad/drawing';
import { DrawingCanvas } from '@/scratch-pad/drawing-canvas';
import { canUndo } from '@/scratch-pad/stroke-history';
import { useDrawing } from '@/scratch-pad/use-drawing';
import type { NoteEditor } from '@/scratch-pad/use-note-editor';
import { haptic } from '@/utils/haptics';

const TOOLS = [
  { value: 'pen', label: 'Pen' },
  { value: 'eraser', label: 'Eraser' },
] as const;

function RoomNotice({ room }: { room: Room }): ReactNode {
  if (!room.isNearlyFull) return null;
  const state = room.points > 0 ? 'nearly full' : 'full';
  return (
    <View className="px-2 pb-2">
      <Banner tone="caution" message={`This drawing is ${state}. Save it and start another.`} />
    </View>
  );
}

export function DrawingEditor({ editor, opened }: { editor: NoteEditor; opened: Drawing | null }): ReactNode {
  const { runOrToast } = useToasts();
  const { history, sheetHeight, strokesJson, addStroke, undo, clear } = useDrawing(opened, editor.keepDraft);
  const { leave, discardQuestion } = useDiscardGuard(strokesJson !== editor.savedBody, editor.discardDraft);
  const [tool, setTool] = useState<Tool>('pen');
  // A second tap while the screen slides away must not go back twice.
  const isLeaving = useRef(false);
  const { strokes } = history;
  const room = roomIn(strokesJson);

  function leaveAfter(work: () => void): void {
    if (isLeaving.current) return;
    void runOrToast(() => {
      work();
      isLeaving.current = true;
      haptic('done');
      leave();
    });
  }

  function startAfresh(): void {
    clear();
    setTool('pen');
  }

  return (
    <PageFrame
      isBare
      fillsScreen
      title="Drawing"
      trailing={
        <>
          <Button variant="text" label="Clear" isDisabled={strokes.length === 0} onPress={startAfresh} />
          {editor.savedBody !== '' && <DeleteDrawingButton onDelete={() => leaveAfter(editor.remove)} />}
        </>
      }
    >
      <RoomNotice room={room} />
      <Measured
        accessible
        aria-label="Drawing canvas"
        className="mx-2 flex-1 items-center justify-center overflow-hidden"
      >
        {(space) => {
          const height = sheetHeight ?? sheetHeightFor(space);
          return (
            <DrawingCanvas
              drawing={{ height, strokes }}
              space={space}
              tool={tool}
              maxPoints={room.points}
              onStroke={(stroke) => addStroke(stroke, height)}
            />
          );
        }}
      </Measured>
      <FootBar>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Segments label="Tool" options={TOOLS} value={tool} onChange={setTool} />
          </View>
          <IconButton
            isLarge
            icon="corner-up-left"
            label="Undo"
            isDisabled={!canUndo(history)}
            onPress={undo}
          />
          <Button
            icon="check"
            label="Save"
            isDisabled={!hasInk(strokes)}
            onPress={() => leaveAfter(() => editor.save(strokesJson))}
          />
        </View>
      </FootBar>
      {discardQuestion}
    </PageFrame>
  );
}
