import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { useColours } from '@/theme/scheme';
import type { TextTone } from '@/theme/tones';
import { haptic } from '@/utils/haptics';

const VARIANTS = {
  filled: { fill: 'bg-action', tone: 'inverse' },
  soft: { fill: 'bg-action-wash', tone: 'action' },
  outlined: { fill: 'border border-outline', tone: 'action' },
  text: { fill: '', tone: 'action' },
  destructive: { fill: 'bg-warning', tone: 'inverse' },
  destructiveText: { fill: '', tone: 'warning' },
} satisfies Record<string, { fill: string; tone: TextTone }>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  // 44 points high, not 52: never for what is pressed in flight
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  grows?: boolean;
  // For screen readers, where several buttons share a label
  spokenLabel?: string;
};

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = 'filled',
    icon,
    isCompact,
    isBusy,
    isDisabled,
    grows,
    spokenLabel,
  } = props;
  const { fill, tone } = VARIANTS[variant];
  const colours = useColours();
  const size = isCompact ? 'min-h-target px-3' : 'min-h-control px-4';

  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      grows={grows}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 ${size} ${fill} ${isDisabled ? 'opacity-50' : ''}`}
      onPress={() => {
        haptic(variant === 'destructive' ? 'danger' : 'press');
        onPress();
      }}
    >
      {isBusy ? (
        <ActivityIndicator color={colours[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <AppText variant={isCompact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Tappable>
  );
}
