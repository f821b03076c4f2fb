import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { useLoaded } from '@/charts/use-loaded';
import { AppText } from '@/components/app-text';
import { useListPadding } from '@/components/scroll-body';
import { LoadingState } from '@/components/states';
import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { decodeText } from '@/core/readers/files/bytes';
import { useServices } from '@/store/hooks/use-app';

export function TextViewer({ chart, onError }: { chart: ChartDoc; onError: () => void }): ReactNode {
  const { chartFiles } = useServices();
  const padding = useListPadding();
  const lines = useLoaded(
    async () => decodeText(await chartFiles.read(chart)).split(/\r\n|[\r\n\f]/),
    onError,
  );
  if (!lines) return <LoadingState label="Opening the document" />;

  return (
    <FlashList
      data={lines}
      contentContainerStyle={padding}
      renderItem={({ item }) => <AppText variant="mono">{item.trimEnd() || ' '}</AppText>}
    />
  );
}
