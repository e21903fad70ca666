import { AccessibilityInfo } from 'react-native';

// A phone mounts a view a little after React has committed it.
const MOUNT_MS = 250;

/** Brings a screen reader to `view`. Returns the function that calls it off. */
export function readFrom(view) {
  const timer = setTimeout(() => {
    if (view?.isConnected) AccessibilityInfo.sendAccessibilityEvent?.(view, 'focus');
  }, MOUNT_MS);
  return () => clearTimeout(timer);
}
