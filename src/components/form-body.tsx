import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/button';
import { FailureNote } from '@/components/failure-note';
import { FootBar } from '@/components/foot-bar';
import { IconButton } from '@/components/icon-button';
import { Pinned } from '@/components/pinned';
import { SIZES } from '@/theme/sizes';

// The button's bar, the rest of the field below the caret, and its error line
const ROOM_UNDER_CARET = 136;

type FormBodyProps = {
  children: ReactNode;
  submit: ButtonProps;
  failure?: string | null;
  // Goes under the button while the keyboard is down
  underSubmit?: ReactNode;
};

// Fields that scroll clear of the keyboard, over a button that rides on it.
export function FormBody({ children, submit, failure, underSubmit }: FormBodyProps): ReactNode {
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const { bottom } = useSafeAreaInsets();

  return (
    <View className="flex-1">
      {failure ? (
        <Pinned className="px-gutter py-2">
          <FailureNote message={failure} />
        </Pinned>
      ) : null}
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, gap: 16, padding: SIZES.gutter, paddingTop: 8 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <FootBar>
          <View className="flex-row items-center gap-3">
            <Button grows {...submit} />
            {/* The number pad on iOS has no key that closes it. */}
            {isTyping && (
              <IconButton isLarge icon="chevron-down" label="Hide keyboard" onPress={Keyboard.dismiss} />
            )}
          </View>
          {!isTyping && underSubmit}
        </FootBar>
      </KeyboardStickyView>
    </View>
  );
}
