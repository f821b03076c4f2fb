import { createContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const PINNED_SCALE = 1.15;

// How far text follows the phone's text size
export const MaxTextScale = createContext(2);

// A view that never scrolls away. Its text grows only a little, or it would leave no room for the rest.
export function Pinned(props: ViewProps): ReactNode {
  return (
    <MaxTextScale value={PINNED_SCALE}>
      <View {...props} />
    </MaxTextScale>
  );
}
