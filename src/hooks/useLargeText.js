import { useApp } from './useApp';

/** Whether the phone's text size is too large for things to stand side by side. */
export function useLargeText() {
  const { useTextScale } = useApp().device;
  return useTextScale() > 1.3;
}
