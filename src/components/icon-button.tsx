import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/icon';
import { Tappable } from '@/components/tappable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  // 52 points, for what is pressed in flight
  isLarge?: boolean;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, isLarge, isDisabled }: IconButtonProps): ReactNode {
  const size = isLarge ? 'h-control w-control' : 'h-target w-target';

  return (
    <Tappable
      aria-label={label}
      disabled={isDisabled}
      className={`items-center justify-center rounded-full bg-well ${size} ${isDisabled ? 'opacity-40' : ''}`}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={22} />
    </Tappable>
  );
}
