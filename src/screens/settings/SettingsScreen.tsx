import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@/bootstrap/store.hooks';
import { showToast } from '@/components/feedback/toast';
import type { Choice } from '@/components/inputs/choice.types';
import { Segments } from '@/components/inputs/Segments';
import { Columns } from '@/components/layout/Columns';
import { FormScreen } from '@/components/layout/FormScreen';
import { SectionLabel } from '@/components/layout/SectionLabel';
import { SettingsRow } from '@/components/layout/SettingsRow';
import { config } from '@/core/config/config';
import { selectAppearance, selectDefaultPeriod } from '@/features/account/application/account.selectors';
import { changeSettings } from '@/features/account/application/settings.thunks';
import type { Settings } from '@/features/account/domain/settings.types';
import { PERIOD_OPTIONS } from '@/features/ads/domain/period.rules';

import { CredentialsSection } from './CredentialsSection';
import { PlanCard } from './PlanCard';

const APPEARANCES: Choice<Settings['appearance']>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const defaultPeriod = useAppSelector(selectDefaultPeriod);
  const appearance = useAppSelector(selectAppearance);

  function save(change: Partial<Settings>): void {
    dispatch(changeSettings(change)).catch(() =>
      showToast({
        tone: 'error',
        title: 'The setting was not saved',
        detail: 'It lasts until you close Adtiller. This device may be out of space.',
      }),
    );
  }

  return (
    <FormScreen aboveDock wide>
      <Columns>
        <>
          <SectionLabel>Plan</SectionLabel>
          <PlanCard />

          <SectionLabel>Default period</SectionLabel>
          <Segments
            label="Default period"
            options={PERIOD_OPTIONS}
            value={defaultPeriod}
            onChange={(value) => save({ defaultPeriod: value })}
          />

          <SectionLabel>Appearance</SectionLabel>
          <Segments
            label="Appearance"
            options={APPEARANCES}
            value={appearance}
            onChange={(value) => save({ appearance: value })}
          />
        </>
        <>
          <CredentialsSection />

          <SectionLabel>About</SectionLabel>
          <SettingsRow
            icon="shield-checkmark-outline"
            label="Privacy statement"
            onPress={() => navigation.navigate('Privacy')}
          />
          <SettingsRow icon="information-circle-outline" label="Version" value={config.version} />
        </>
      </Columns>
    </FormScreen>
  );
}
