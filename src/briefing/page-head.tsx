import type { ReactNode } from 'react';
import { View } from 'react-native';

// Stays put above a page's list, for what must be seen wherever the list has scrolled to.
export function PageHead({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-2 px-gutter pb-2">{children}</View>;
}
