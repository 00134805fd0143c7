import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { FormScreen } from '@/components/layout/FormScreen';
import { InnerHeader } from '@/components/layout/InnerHeader';
import { SettingsRow } from '@/components/layout/SettingsRow';
import type { ScreenProps } from '@/navigation/routes.types';

const PURCHASES = Platform.select({
  android: 'Google Play takes the payment, and its billing library may send diagnostics to Google.',
  default: 'The App Store takes the payment.',
});

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <FormScreen header={<InnerHeader title="Privacy statement" onBack={navigation.goBack} />}>
      <SettingsRow
        icon="eye-off-outline"
        label="We collect nothing"
        detail="Adtiller has no server, no account of its own, no analytics and no tracking."
      />
      <SettingsRow
        icon="key-outline"
        label="Your key stays on this device"
        detail="Your credentials and sign-in token are kept in the keychain, for this device only, and are not synced. The private key signs you in here and is never sent, even to Apple."
      />
      <SettingsRow
        icon="swap-vertical-outline"
        label="Your ad data goes only to Apple"
        detail="Reports and changes travel straight between this device and Apple Ads."
      />
      <SettingsRow
        icon="phone-portrait-outline"
        label="What is stored here"
        detail="Your organizations, recent figures, campaign drafts and activity, so that the app opens at once and works offline. Deleting your credentials in Settings removes all of it."
      />
      <SettingsRow
        icon="card-outline"
        label="Purchases"
        detail={`${PURCHASES} Adtiller keeps only whether you have Premium.`}
      />
    </FormScreen>
  );
}
