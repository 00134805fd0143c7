import { getStringAsync } from 'expo-clipboard';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { showToast } from '@/components/feedback/toast';
import { Button } from '@/components/inputs/Button';
import { TextField } from '@/components/inputs/TextField';
import { space } from '@/theme/scales';

interface PrivateKeyFieldProps {
  text: string;
  /** Stands for the key once that has been read. */
  fingerprint: string | undefined;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onRemove: () => void;
  ref: Ref<TextInput>;
}

export function PrivateKeyField({
  text,
  fingerprint,
  error,
  onChangeText,
  onRemove,
  ref,
}: PrivateKeyFieldProps): ReactElement {
  async function paste(): Promise<void> {
    // A refused permission reads as empty on iOS, and rejects in a browser.
    const copied = await getStringAsync().catch(() => '');
    if (copied) onChangeText(copied);
    else
      showToast({
        tone: 'warning',
        title: 'Nothing to paste',
        detail: 'Copy the key first, and allow pasting.',
      });
  }

  return (
    <>
      <TextField
        ref={ref}
        verbatim
        multiline
        label="Private key"
        placeholder={fingerprint ? 'Paste another key to replace it' : 'All the text of private-key.pem'}
        value={text}
        error={error}
        onChangeText={onChangeText}
        style={styles.input}
        right={
          <Button compact variant="text" label="Paste" onPress={() => void paste()} style={styles.paste} />
        }
      />
      {fingerprint ? (
        <Notice
          tone="success"
          icon="key-outline"
          text="Key added"
          detail={`Fingerprint ${fingerprint}`}
          action={{ label: 'Remove', onPress: onRemove }}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 76 }, paste: { marginRight: -space.sm } });
