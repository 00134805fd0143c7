import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { SectionLabel } from '@/components/layout/SectionLabel';
import { SettingsRow } from '@/components/layout/SettingsRow';
import { readStoredIds } from '@/features/account/application/signIn.thunks';
import { DeleteCredentialsSheet } from '@/screens/connect/DeleteCredentialsSheet';

export function CredentialsSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [inUse, setInUse] = useState<string>();
  const [deleting, setDeleting] = useState(false);

  useEffect(() => {
    dispatch(readStoredIds()).then(
      (ids) => setInUse(ids ? `Key ID ${ids.keyId}` : undefined),
      () => setInUse('The keychain could not be read.'),
    );
  }, [dispatch]);

  return (
    <>
      <SectionLabel>Credentials</SectionLabel>
      <SettingsRow
        icon="key-outline"
        label="Replace credentials"
        detail={inUse}
        onPress={() => navigation.navigate('ReplaceCredentials')}
      />
      <SettingsRow
        danger
        icon="trash-outline"
        label="Delete credentials"
        detail="Also clears stored figures and activity."
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteCredentialsSheet onClose={() => setDeleting(false)} />}
    </>
  );
}
