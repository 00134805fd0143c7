import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showToast } from '@/components/feedback/toast';
import { IconButton } from '@/components/inputs/IconButton';
import { AppText } from '@/components/layout/AppText';
import { useLook, type Look } from '@/theme/look';

/** Text in a well, beside a button named "Copy <name>". */
export function CopyableText({ name, text }: { name: string; text: string }): ReactElement {
  const styles = useLook(copyableLook);

  async function copy(): Promise<void> {
    const copied = await setStringAsync(text);
    showToast(
      copied
        ? { tone: 'success', title: 'Copied' }
        : { tone: 'error', title: 'Not copied', detail: 'Select the text instead.' },
    );
  }

  return (
    <View style={styles.well}>
      <AppText selectable variant="control" style={styles.text}>
        {text}
      </AppText>
      <IconButton icon="copy-outline" tone="accent" label={`Copy ${name}`} onPress={() => void copy()} />
    </View>
  );
}

const copyableLook = ({ palette, radius, space }: Look) =>
  StyleSheet.create({
    well: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.icon,
      backgroundColor: palette.well,
    },
    text: { flex: 1, paddingLeft: space.md, paddingVertical: 10 },
  });
