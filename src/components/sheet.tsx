import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, FadeInDown } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { TopLayer } from '@/components/top-layer';
import { SchemeScope, useScheme } from '@/theme/scheme';
import { SIZES } from '@/theme/sizes';

// A slide would end where the sheet was first laid out, before the safe area and the keyboard moved it.
const RISE = FadeInDown.duration(240).easing(Easing.out(Easing.quad));

export type SheetProps = { title: string; detail?: string; onClose: () => void; children?: ReactNode };

// Open for as long as it is rendered.
export function Sheet({ title, detail, onClose, children }: SheetProps): ReactNode {
  const scheme = useScheme();

  // Or typing would go on in a field that the sheet hides.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    // A window of its own, with its own colours and safe area
    <TopLayer onBack={onClose}>
      <SchemeScope scheme={scheme}>
        <SafeAreaProvider>
          <View className="absolute inset-0 bg-scrim" />
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <SafeAreaView style={{ flex: 1 }}>
              <Pressable role="button" aria-label="Dismiss" className="min-h-target grow" onPress={onClose} />
              <Animated.View
                entering={RISE}
                style={{ flexShrink: 1, width: '100%', maxWidth: SIZES.readable, alignSelf: 'center' }}
              >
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
    </TopLayer>
  );
}
