import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { FONT_FAMILIES } from '@/theme/font-families';
import { useColours } from '@/theme/scheme';

const { Trigger } = NativeTabs;

// On iOS the lists leave room for the bar themselves, from the safe area.
const HAS_OWN_INSETS = Platform.OS === 'ios';

export default function MainTabs(): ReactNode {
  const colours = useColours();

  return (
    <NativeTabs
      tintColor={colours.action}
      iconColor={{ default: colours.quiet, selected: colours.action }}
      labelStyle={{
        default: { fontFamily: FONT_FAMILIES.medium, color: colours.quiet },
        selected: { fontFamily: FONT_FAMILIES.medium, color: colours.action },
      }}
      backgroundColor={colours.card}
      indicatorColor={colours['action-wash']}
      disableTransparentOnScrollEdge
    >
      <Trigger name="index" disableAutomaticContentInsets={HAS_OWN_INSETS}>
        <Trigger.Label>Flights</Trigger.Label>
        <Trigger.Icon renderingMode="template" src={require('../../../../assets/tab-flights.png')} />
      </Trigger>
      <Trigger name="settings" disableAutomaticContentInsets={HAS_OWN_INSETS}>
        <Trigger.Label>Settings</Trigger.Label>
        <Trigger.Icon renderingMode="template" src={require('../../../../assets/tab-settings.png')} />
      </Trigger>
    </NativeTabs>
  );
}
