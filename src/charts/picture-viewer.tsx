import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { measurePicture } from '@/charts/measure-picture';
import { useLoaded } from '@/charts/use-loaded';
import { usePaper } from '@/charts/use-paper';
import { Zoomable } from '@/charts/zoomable';
import { AppText } from '@/components/app-text';
import { FootBar } from '@/components/foot-bar';
import { IconButton } from '@/components/icon-button';
import { Measured } from '@/components/measured';
import { LoadingState } from '@/components/states';
import { fitInside, type Size } from '@/core/aviation/route/geometry';

// Zooming needs every pixel. On Android a filling picture is cut down only when it is too large to draw.
const FULL_DETAIL = { contentFit: 'fill', allowDownscaling: Platform.OS === 'android' } as const;

type PictureViewerProps = { uri: string; title: string; onError: () => void };

export function PictureViewer({ uri, title, onError }: PictureViewerProps): ReactNode {
  const shape = useLoaded(() => measurePicture(uri), onError);
  const paper = usePaper();
  const [isTurned, setIsTurned] = useState(false);
  if (!shape) return <LoadingState label="Opening the chart" />;

  function turned({ width, height }: Size): Size {
    return isTurned ? { width: height, height: width } : { width, height };
  }

  return (
    <>
      <Measured accessible role="img" aria-label={title} className="flex-1 overflow-hidden bg-well">
        {(frame) => {
          const picture = fitInside(turned(shape), frame);
          return (
            <Zoomable key={String(isTurned)} stage={{ frame, picture }}>
              <Image
                {...FULL_DETAIL}
                source={{ uri }}
                cachePolicy="none"
                onError={onError}
                style={{
                  ...turned(picture),
                  ...paper,
                  transform: [{ rotate: isTurned ? '90deg' : '0deg' }],
                }}
              />
            </Zoomable>
          );
        }}
      </Measured>
      <FootBar>
        <View className="flex-row items-center gap-3">
          <AppText variant="small" tone="quiet" className="flex-1">
            Pinch or double-tap to zoom
          </AppText>
          <IconButton
            isLarge
            icon={isTurned ? 'rotate-ccw' : 'rotate-cw'}
            label="Rotate chart"
            onPress={() => setIsTurned(!isTurned)}
          />
        </View>
      </FootBar>
    </>
  );
}
