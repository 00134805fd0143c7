import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabHeaderProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider, useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { Dock, type DockTab } from '@/components/layout/Dock';
import { OrgChip } from '@/components/layout/OrgChip';
import { TabHeader } from '@/components/layout/TabHeader';
import { useActiveOrg } from '@/features/account/application/useActiveOrg';
import { isReadOnly } from '@/features/ads/domain/org.rules';
import { selectPremium } from '@/features/premium/application/premium.selectors';
import { requirePremium } from '@/features/premium/application/premium.thunks';
import { CreateScreen } from '@/screens/create/CreateScreen';
import { CampaignsScreen } from '@/screens/monitoring/CampaignsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import type { TabParams } from './routes.types';

const Tabs = createBottomTabNavigator<TabParams>();

function Header({ route, navigation }: BottomTabHeaderProps): ReactElement {
  const { name } = useActiveOrg();
  return (
    <TabHeader
      title={route.name}
      right={<OrgChip name={name} onPress={() => navigation.navigate('OrgPicker')} />}
    />
  );
}

function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const dispatch = useAppDispatch();
  const premium = useAppSelector(selectPremium);
  // Premium would not help a read-only role, whose tab says so instead.
  const locked = !isReadOnly(useActiveOrg()) && !premium;

  const open = async (tab: DockTab): Promise<void> => {
    if (tab !== 'Create' || !locked || (await dispatch(requirePremium()))) navigation.navigate(tab);
  };

  return <Dock active={state.routeNames[state.index] ?? ''} createLocked={locked} onSelect={open} />;
}

/** A tab starts under the header, so it has no top inset, and its distance from the top is measured anew. */
function TabPage({ children }: { children: ReactNode }): ReactElement {
  const frame = useSafeAreaFrame();
  const insets = { ...useSafeAreaInsets(), top: 0 };
  return (
    <SafeAreaProvider initialMetrics={{ frame, insets }}>
      <CrashBoundary>{children}</CrashBoundary>
    </SafeAreaProvider>
  );
}

export function TabsNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ header: (props) => <Header {...props} /> }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
    >
      <Tabs.Screen name="Campaigns" component={CampaignsScreen} />
      <Tabs.Screen name="Create" component={CreateScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
