import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';

import { QuestionSheet } from '@/components/question-sheet';
import { goBack } from '@/utils/go-back';

type DiscardGuard = {
  // Goes back without asking, once the work is saved
  leave: () => void;
  // To be rendered anywhere in the screen
  discardQuestion: ReactNode;
};

// Asks before Back, a swipe or the close button throws unsaved work away.
export function useDiscardGuard(hasUnsavedWork: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  function leave(): void {
    isSaved.current = true;
    // The pilot may have left while the save waited for the ground.
    if (navigation.isFocused()) goBack();
  }

  function discard(action: NavigationAction): void {
    onDiscard?.();
    navigation.dispatch(action);
  }

  const discardQuestion = heldAction && (
    <QuestionSheet
      title="Discard your changes?"
      detail="They have not been saved."
      answers={[{ label: 'Discard', variant: 'destructive', onPress: () => discard(heldAction) }]}
      cancelLabel="Keep editing"
      onClose={() => setHeldAction(null)}
    />
  );
  return { leave, discardQuestion };
}
