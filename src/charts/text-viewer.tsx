import { FlashList } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { layOutText, openingTypeSize, TYPE_SIZES, widthOfColumns } from '@/charts/text-layout';
import { useLoaded } from '@/charts/use-loaded';
import { AppText } from '@/components/app-text';
import { FootBar } from '@/components/foot-bar';
import { IconButton } from '@/components/icon-button';
import { LoadingState } from '@/components/states';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { decodeText } from '@/core/readers/files/bytes';
import { useServices } from '@/store/hooks/use-app';
import { SIZES } from '@/theme/sizes';

const ZOOM_STEP = 1.25;
const LINE_SPACING = 1.4;

// Plans and bulletins are laid out in columns, so their lines scroll sideways and never wrap.
export function TextViewer({ chart, onError }: { chart: ChartDoc; onError: () => void }): ReactNode {
  const { chartFiles } = useServices();
  const screen = useWindowDimensions();
  const [chosenSize, setChosenSize] = useState<number | null>(null);
  const text = useLoaded(async () => layOutText(decodeText(await chartFiles.read(chart))), onError);
  if (!text) return <LoadingState label="Opening the document" />;

  const margins = 2 * SIZES.gutter;
  const fontSize = chosenSize ?? openingTypeSize(text.columns, screen.width - margins, screen.fontScale);
  const width = Math.max(widthOfColumns(text.columns, fontSize) + margins, screen.width);
  const type = { fontSize, lineHeight: Math.round(fontSize * LINE_SPACING) };

  function zoom(factor: number): void {
    setChosenSize(clamp(Math.round(fontSize * factor), TYPE_SIZES.smallest, TYPE_SIZES.largest));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onEnd(({ scale }) => zoom(scale));

  return (
    <>
      <GestureDetector gesture={pinch} touchAction="manipulation">
        <View collapsable={false} className="flex-1">
          <ScrollView horizontal className="flex-1">
            <View style={{ width }}>
              <FlashList
                data={text.lines}
                extraData={fontSize}
                contentContainerStyle={{ paddingHorizontal: SIZES.gutter, paddingVertical: 8 }}
                renderItem={({ item }) => (
                  <AppText variant="mono" allowFontScaling={false} style={type}>
                    {item || ' '}
                  </AppText>
                )}
              />
            </View>
          </ScrollView>
        </View>
      </GestureDetector>
      <FootBar>
        <View className="flex-row items-center gap-3">
          <AppText variant="small" tone="quiet" className="flex-1">
            {width > screen.width ? 'Scroll sideways for more' : 'Pinch to zoom'}
          </AppText>
          <IconButton
            isLarge
            icon="zoom-out"
            label="Smaller text"
            isDisabled={fontSize <= TYPE_SIZES.smallest}
            onPress={() => zoom(1 / ZOOM_STEP)}
          />
          <IconButton
            isLarge
            icon="zoom-in"
            label="Larger text"
            isDisabled={fontSize >= TYPE_SIZES.largest}
            onPress={() => zoom(ZOOM_STEP)}
          />
        </View>
      </FootBar>
    </>
  );
}
