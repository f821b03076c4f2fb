import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, SlideInDown } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { SchemeScope, useScheme } from '@/theme/scheme';

const RISE = SlideInDown.duration(240).easing(Easing.out(Easing.quad));

export type SheetProps = { title: string; detail?: string; onClose: () => void; children?: ReactNode };

// Open for as long as it is rendered.
export function Sheet({ title, detail, onClose, children }: SheetProps): ReactNode {
  const scheme = useScheme();

  return (
    // A modal is a window of its own, with its own colours and safe area.
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <SchemeScope scheme={scheme}>
        <SafeAreaProvider>
          <View className="absolute inset-0 bg-scrim" />
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <SafeAreaView style={{ flex: 1 }}>
              <Pressable role="button" aria-label="Dismiss" className="min-h-target grow" onPress={onClose} />
              <Animated.View entering={RISE} style={{ flexShrink: 1 }}>
                <View className="m-2 shrink overflow-hidden rounded-sheet bg-card">
                  <ScrollView
                    bounces={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="gap-4 p-gutter"
                  >
                    <View className="gap-1">
                      <AppText role="heading" variant="title">
                        {title}
                      </AppText>
                      {detail ? <AppText tone="quiet">{detail}</AppText> : null}
                    </View>
                    {children}
                  </ScrollView>
                </View>
              </Animated.View>
            </SafeAreaView>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </SchemeScope>
    </Modal>
  );
}
