import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `keep` at each last chance to save: on leaving the foreground, and on unmounting. */
export function useLastChance(keep) {
  const onLastChance = useEffectEvent(keep);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') onLastChance();
    });
    return () => {
      subscription.remove();
      onLastChance();
    };
  }, []);
}
