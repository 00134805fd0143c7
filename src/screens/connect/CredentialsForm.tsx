import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { Keyboard, View, type ScrollView, type TextInput } from 'react-native';

import { useAppDispatch } from '@/bootstrap/store.hooks';
import { Button } from '@/components/inputs/Button';
import { TextField } from '@/components/inputs/TextField';
import { Card } from '@/components/layout/Card';
import { connect } from '@/features/account/application/signIn.thunks';
import {
  checkDraft,
  enterId,
  enterKey,
  ID_FIELDS,
  ID_LABELS,
  likelyCause,
  type CredentialsDraft,
  type DraftProblems,
} from '@/features/account/domain/credentialsForm.rules';

import { PrivateKeyField } from './PrivateKeyField';
import { SignInFailure } from './SignInFailure';
import { useAttempt } from './useAttempt';

const FIELDS = [...ID_FIELDS, 'key'] as const;

interface CredentialsFormProps {
  draft: CredentialsDraft;
  onChange: (draft: CredentialsDraft) => void;
  /** The page that the form ends, so that a failure can be brought into view. */
  scrollRef: RefObject<ScrollView | null>;
}

/** Takes the three ids and the key, and connects with them. On success the navigator moves on. */
export function CredentialsForm({ draft, onChange, scrollRef }: CredentialsFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { busy, failure, run } = useAttempt();
  const [submitted, setSubmitted] = useState(false);
  const inputs = useRef<(TextInput | null)[]>([]);

  const { credentials, problems } = checkDraft(draft);
  const shown: DraftProblems = submitted ? problems : { key: draft.key?.problem };

  function submit(): void {
    setSubmitted(true);
    if (credentials) {
      Keyboard.dismiss();
      run(() => dispatch(connect(credentials)));
    } else {
      inputs.current[FIELDS.findIndex((field) => problems[field])]?.focus();
    }
  }

  return (
    <>
      <Card>
        {ID_FIELDS.map((field, index) => (
          <TextField
            key={field}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            verbatim
            label={ID_LABELS[field]}
            hint={index === 0 ? 'Paste all three lines from Apple here to fill every ID.' : undefined}
            placeholder={field === 'keyId' ? '36 characters' : 'SEARCHADS…'}
            value={draft[field]}
            error={shown[field]}
            onChangeText={(text) => onChange(enterId(draft, field, text))}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => inputs.current[index + 1]?.focus()}
          />
        ))}
        <PrivateKeyField
          ref={(input) => {
            inputs.current[FIELDS.indexOf('key')] = input;
          }}
          text={draft.keyText}
          fingerprint={draft.key?.value?.fingerprint}
          error={shown.key}
          onChangeText={(text) => onChange(enterKey(draft, text))}
          onRemove={() => onChange({ ...draft, key: null })}
        />
        {failure && credentials && (
          <View onLayout={() => scrollRef.current?.scrollToEnd()}>
            <SignInFailure {...failure} advice={likelyCause(credentials)} />
          </View>
        )}
        <Button label="Connect" busy={busy} onPress={submit} />
      </Card>
      <Button
        compact
        variant="text"
        icon="help-circle-outline"
        label="Where do I get these?"
        onPress={() => navigation.navigate('SetupHelp')}
      />
    </>
  );
}
