import { create } from 'zustand';

const USUAL_RATIO = 4 / 3;

const useRatios = create(() => ({}));

/** A photo's width over its height. It is learned from the first `onSize`, and then remembered. */
export function usePhotoShape(name) {
  const known = useRatios((ratios) => ratios[name]);
  return {
    ratio: known ?? USUAL_RATIO,
    onSize({ width, height }) {
      if (!known && width && height) useRatios.setState({ [name]: width / height });
    },
  };
}
