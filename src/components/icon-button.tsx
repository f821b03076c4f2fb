import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/icon';
import { Tappable } from '@/components/tappable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  // 52 points, for what is pressed in flight
  isLarge?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  isLarge,
  isSelected,
  isDisabled,
}: IconButtonProps): ReactNode {
  const size = isLarge ? 'h-control w-control' : 'h-target w-target';
  const fill = isSelected ? 'bg-action' : 'bg-well';

  return (
    <Tappable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      className={`items-center justify-center rounded-full ${size} ${fill} ${isDisabled ? 'opacity-40' : ''}`}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={22} tone={isSelected ? 'inverse' : 'plain'} />
    </Tappable>
  );
}
