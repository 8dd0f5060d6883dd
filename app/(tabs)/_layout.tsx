import { NativeTabs } from 'expo-router/unstable-native-tabs';

import { colors } from '@/src/theme';
import { ICONS } from '@/src/theme/icons';

const TABS = [
  { name: '(library)', label: 'Library', icon: ICONS.library },
  { name: '(learn)', label: 'Learn', icon: ICONS.learn },
  { name: '(settings)', label: 'Settings', icon: ICONS.settings },
] as const;

export default function TabsLayout() {
  return (
    <NativeTabs
      tintColor={colors.accent}
      backgroundColor={colors.card}
      indicatorColor={colors.control}
      rippleColor={colors.pressed}
      iconColor={{ default: colors.textSecondary, selected: colors.accent }}
      labelStyle={{ default: { color: colors.textSecondary }, selected: { color: colors.accent } }}
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, label, icon: [sfSymbol, materialSymbol] }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Icon sf={sfSymbol} md={materialSymbol} />
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
