import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { useAppSelector } from '@/bootstrap/store.hooks';
import { AppText } from '@/components/layout/AppText';
import { BrandMark } from '@/components/layout/BrandMark';
import { Rise } from '@/components/layout/Rise';
import { FormScreen } from '@/components/layout/FormScreen';
import { selectRefusal } from '@/features/account/application/account.selectors';
import { EMPTY_DRAFT } from '@/features/account/domain/credentialsForm.rules';
import { space } from '@/theme/scales';

import { CredentialsForm } from './CredentialsForm';
import { OfferedLogin } from './OfferedLogin';
import { RefusedCredentials } from './RefusedCredentials';

export function ConnectScreen(): ReactElement {
  const refusal = useAppSelector(selectRefusal);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const scrollRef = useRef<ScrollView>(null);
  return (
    <FormScreen scrollRef={scrollRef} centered>
      <View style={styles.brand}>
        <Rise by="grow">
          <BrandMark size={70} />
        </Rise>
        <AppText role="heading" variant="brand">
          Adtiller
        </AppText>
        <AppText centered muted>
          Watch and control your Apple Ads spend.
        </AppText>
      </View>
      {refusal === undefined ? <OfferedLogin /> : <RefusedCredentials message={refusal} />}
      <CredentialsForm draft={draft} onChange={setDraft} scrollRef={scrollRef} />
      <AppText centered muted variant="label">
        Your key stays in this device’s keychain.
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', gap: 2, marginBottom: space.xs } });
