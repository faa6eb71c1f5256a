import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStableCallback } from './useStableCallback';

/** While `isActive`, Android's back button calls `onBack` and does not leave the focused screen. */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  const handleBack = useStableCallback(onBack);
  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, handleBack]),
  );
}
