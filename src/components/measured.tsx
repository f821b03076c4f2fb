import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

type Size = { width: number; height: number };

type MeasuredProps = Omit<ViewProps, 'children' | 'onLayout'> & { children: (size: Size) => ReactNode };

// Draws its content once it knows how much room there is.
export function Measured({ children, ...props }: MeasuredProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  return (
    <View
      {...props}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      {size.width > 0 && size.height > 0 && children(size)}
    </View>
  );
}
