import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button calls `goBack` and does nothing else. */
export function useBackButton(isActive, goBack) {
  const onBack = useEffectEvent(() => {
    goBack();
    return true;
  });

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    return () => subscription.remove();
  }, [isActive]);
}
