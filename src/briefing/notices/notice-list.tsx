import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { CoverageCard } from '@/briefing/notices/coverage-card';
import { NoticeCard } from '@/briefing/notices/notice-card';
import { noticeRows, type NoticePlace, type NoticeRow } from '@/briefing/notices/notice-rows';
import { useListPadding } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import { BlankState } from '@/components/states';

// Under its place and its heading, the first notice is in view without scrolling.
const FIRST_NOTICE_ROW = 2;

type NoticeListProps = { places: NoticePlace[]; typedQuery: string; spotlitId?: string };

export function NoticeList({ places, typedQuery, spotlitId }: NoticeListProps): ReactNode {
  const query = useDeferredValue(typedQuery.trim());
  const padding = useListPadding();
  const rows = noticeRows(places, query);
  const spotlit = query ? -1 : rows.findIndex(({ key }) => key === spotlitId);

  return (
    <FlashList
      // Each search starts again from the top, where its worst match is.
      key={query}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      initialScrollIndex={spotlit > FIRST_NOTICE_ROW ? spotlit : undefined}
      contentContainerStyle={{ ...padding, paddingTop: 4 }}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <BlankState
          icon="search"
          tone="quiet"
          title="No match"
          detail="Only what this phone has received is searched. Try fewer words."
        />
      }
      renderItem={({ item }) => (
        <View className="pb-3">
          <RowContent row={item} isHighlighted={item.key === spotlitId} />
        </View>
      )}
    />
  );
}

function RowContent({ row, isHighlighted }: { row: NoticeRow; isHighlighted: boolean }): ReactNode {
  switch (row.type) {
    case 'place':
      return <CoverageCard place={row.place} />;
    case 'heading':
      return <SectionLabel>{row.text}</SectionLabel>;
    case 'message':
      return <NoticeCard listed={row.listed} isHighlighted={isHighlighted} />;
  }
}
