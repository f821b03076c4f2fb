import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { ListRow } from '@/components/list-row';
import { useColours, useScheme } from '@/theme/scheme';

type ToggleProps = {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function Toggle({ label, detail, isOn, onChange }: ToggleProps): ReactNode {
  const colours = useColours();
  const scheme = useScheme();

  return (
    <ListRow
      title={label}
      detail={detail}
      trailing={
        <Switch
          // A phone's switch ignores aria-label.
          accessibilityLabel={label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colours.outline, true: colours.action }}
          ios_backgroundColor={colours.outline}
          thumbColor={scheme === 'dark' ? colours.plain : colours.card}
        />
      }
    />
  );
}
