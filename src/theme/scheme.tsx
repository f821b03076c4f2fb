import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { COLOURS, type Colours, type Scheme } from '@/theme/colours';

const SchemeContext = createContext<Scheme>('light');

const VARIABLES = { light: vars(COLOURS.light), dark: vars(COLOURS.dark) };

// Gives every colour class below it its value, so no component needs a dark variant.
export function SchemeScope({ scheme, children }: { scheme: Scheme; children: ReactNode }): ReactNode {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

// For what takes a colour as a value: icons, SVG and native controls.
export function useColours(): Colours {
  return COLOURS[useScheme()];
}
