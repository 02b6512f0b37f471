import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon';
import { useColors } from '../ui/theme';
import { fontFamily, typeScale } from '../ui/tokens';

const TAB_BAR_HEIGHT = 60;

function createTabOptions(title: string, icon: LucideIcon): ComponentProps<typeof Tabs.Screen>['options'] {
  return {
    title,
    tabBarButtonTestID: `tab-${title.toLowerCase()}`,
    tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'primary' : 'textMuted'} size={22} />,
  };
}

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typeScale.caption, fontFamily: fontFamily.medium, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions('Calculators', Calculator)} />
      <Tabs.Screen name="quotes" options={createTabOptions('Quotes', FileText)} />
      <Tabs.Screen name="history" options={createTabOptions('History', Clock)} />
      <Tabs.Screen name="settings" options={createTabOptions('Settings', Settings)} />
    </Tabs>
  );
}
