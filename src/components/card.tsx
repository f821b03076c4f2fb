import { Children, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { Tappable } from '@/components/tappable';
import { LIFTS } from '@/theme/colours';
import { useScheme } from '@/theme/scheme';

type CardProps = AccessibilityProps & {
  children: ReactNode;
  // Replaces the padding and the gap
  className?: string;
  // Outlined in blue: the one that is due next
  isHighlighted?: boolean;
  // Flat and grey: finished with
  isGrey?: boolean;
  onPress?: () => void;
};

export function Card({
  className = 'gap-3 p-4',
  isHighlighted,
  isGrey,
  onPress,
  ...props
}: CardProps): ReactNode {
  const scheme = useScheme();
  const style = isGrey ? undefined : { boxShadow: LIFTS[scheme] };
  const border = isHighlighted ? 'border-action' : 'border-transparent';
  const classes = `rounded-card border-[1.5px] ${border} ${isGrey ? 'bg-well' : 'bg-card'} ${className}`;

  if (!onPress) return <View className={classes} style={style} {...props} />;
  return <Tappable className={classes} style={style} onPress={() => onPress()} {...props} />;
}

// A card of rows with a line between them.
export function RowsCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="px-4">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-rule' : ''}>{row}</View>
      ))}
    </Card>
  );
}
