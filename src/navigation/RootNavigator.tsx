import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { SheetProvider } from '@/components/layout/SheetProvider';
import { selectActiveOrg, selectEntry } from '@/features/account/application/account.selectors';
import { ActivityScreen } from '@/screens/changes/ActivityScreen';
import { ChangesHost } from '@/screens/changes/ChangesHost';
import { ConnectScreen } from '@/screens/connect/ConnectScreen';
import { OrgPickerScreen } from '@/screens/connect/OrgPickerScreen';
import { ReplaceCredentialsScreen } from '@/screens/connect/ReplaceCredentialsScreen';
import { SetupHelpScreen } from '@/screens/connect/SetupHelpScreen';
import { AdGroupDetailScreen } from '@/screens/monitoring/AdGroupDetailScreen';
import { AllKeywordsScreen } from '@/screens/monitoring/AllKeywordsScreen';
import { AttentionScreen } from '@/screens/monitoring/AttentionScreen';
import { CampaignDetailScreen } from '@/screens/monitoring/CampaignDetailScreen';
import { KeywordDetailScreen } from '@/screens/monitoring/KeywordDetailScreen';
import { SearchTermDetailScreen } from '@/screens/monitoring/SearchTermDetailScreen';
import { SearchTermsScreen } from '@/screens/monitoring/SearchTermsScreen';
import { PremiumSheet } from '@/screens/premium/PremiumSheet';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { EditAdGroupScreen } from '@/screens/tuning/EditAdGroupScreen';
import { EditCampaignScreen } from '@/screens/tuning/EditCampaignScreen';
import { NegativesScreen } from '@/screens/tuning/NegativesScreen';
import { useNavigationTheme } from '@/theme/useNavigationTheme';

import type { StackParams } from './routes.types';
import { TabsNavigator } from './TabsNavigator';
import { useOrientation } from './useOrientation';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const entry = useAppSelector(selectEntry);
  const orgId = useAppSelector((state) => selectActiveOrg(state)?.orgId);
  const orientation = useOrientation();

  // A new key drops every screen and sheet, so nothing of one organization shows under another.
  return (
    <NavigationContainer
      key={entry === 'app' ? orgId : entry}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <SheetProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false, orientation }}
          screenLayout={({ children, navigation }) => (
            <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
              {children}
            </CrashBoundary>
          )}
        >
          {entry === 'connect' && <Stack.Screen name="Connect" component={ConnectScreen} />}
          {entry === 'pick' && <Stack.Screen name="FirstOrg" component={OrgPickerScreen} />}
          {entry === 'app' && (
            <>
              <Stack.Screen name="Tabs" component={TabsNavigator} />
              <Stack.Screen name="OrgPicker" component={OrgPickerScreen} />
              <Stack.Screen name="CampaignDetail" component={CampaignDetailScreen} />
              <Stack.Screen name="AdGroupDetail" component={AdGroupDetailScreen} />
              <Stack.Screen name="KeywordDetail" component={KeywordDetailScreen} />
              <Stack.Screen name="SearchTerms" component={SearchTermsScreen} />
              <Stack.Screen name="SearchTermDetail" component={SearchTermDetailScreen} />
              <Stack.Screen name="AllKeywords" component={AllKeywordsScreen} />
              <Stack.Screen name="Attention" component={AttentionScreen} />
              <Stack.Screen name="Activity" component={ActivityScreen} />
              <Stack.Screen name="EditCampaign" component={EditCampaignScreen} />
              <Stack.Screen name="EditAdGroup" component={EditAdGroupScreen} />
              <Stack.Screen name="Negatives" component={NegativesScreen} />
            </>
          )}
          <Stack.Screen name="ReplaceCredentials" component={ReplaceCredentialsScreen} />
          <Stack.Screen name="SetupHelp" component={SetupHelpScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
        <ChangesHost />
        <PremiumSheet />
      </SheetProvider>
    </NavigationContainer>
  );
}
