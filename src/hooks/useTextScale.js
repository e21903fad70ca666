import { useApp } from './useApp';

export function useTextScale() {
  const { useTextScale: useDeviceScale } = useApp().device;
  return useDeviceScale();
}

/** Whether the phone's text size is too large for things to stand side by side. */
export const useLargeText = () => useTextScale() > 1.3;
