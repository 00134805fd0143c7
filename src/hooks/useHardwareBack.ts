import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a `goBack`, Android's back button calls it instead of leaving the screen. */
export function useHardwareBack(goBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!goBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goBack();
        return true;
      });
      return () => subscription.remove();
    }, [goBack]),
  );
}
