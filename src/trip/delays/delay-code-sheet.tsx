import { groupBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Input } from '@/components/input';
import { Sheet } from '@/components/sheet';
import { searchDelayCodes } from '@/core/records/trip/delay-codes';

type DelayCodeSheetProps = { onChoose: (code: string) => void; onClose: () => void };

export function DelayCodeSheet({ onChoose, onClose }: DelayCodeSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const { height } = useWindowDimensions();
  const groups = Object.entries(groupBy(searchDelayCodes(query), ({ group }) => group));

  return (
    <Sheet title="Delay codes" onClose={onClose}>
      <Input
        label="Search codes"
        placeholder="Fuelling, slot, 93"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        trailing={<Button isCompact variant="text" label="Cancel" onPress={onClose} />}
      />
      {/* The sheet keeps its height, so the search field stays put as the list shrinks. */}
      <View className="gap-3" style={{ minHeight: height }}>
        {groups.length === 0 && (
          <AppText tone="quiet">No code matches. You can type any two letters or digits as the code.</AppText>
        )}
        {groups.map(([group, codes]) => (
          <View key={group}>
            <AppText role="heading" variant="label" tone="quiet">
              {group}
            </AppText>
            {codes.map(({ code, meaning }) => (
              <Pressable
                key={code}
                role="button"
                aria-label={`${code}, ${meaning}`}
                className="min-h-control flex-row items-center gap-3 border-b border-rule py-2 active:opacity-60"
                onPress={() => onChoose(code)}
              >
                <AppText variant="figure" tone="action">
                  {code}
                </AppText>
                <AppText className="flex-1">{meaning}</AppText>
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}
