import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export const OverlayContext = createContext(null);

/** False for a sheet that waits, hidden, beneath a dialog. */
export const OnTopContext = createContext(true);

/**
 * `present(Component, props)` lays a sheet or dialog over this screen, and resolves with what that
 * passes to its `close` prop. The promise has a `close` of its own.
 */
export const useOverlay = () => useContext(OverlayContext);

export function useOverlayStack() {
  const [stack, setStack] = useState([]);
  const count = useRef(0);

  const present = useCallback((Component, props) => {
    Keyboard.dismiss();
    count.current += 1;
    const id = count.current;
    let close;
    const answer = new Promise((resolve) => {
      close = (value) => {
        setStack((layers) => layers.filter((layer) => layer.id !== id));
        resolve(value);
      };
    });
    // A second tap that lands before the first has been drawn opens nothing more.
    setStack((layers) =>
      layers.at(-1)?.Component === Component
        ? layers
        : [...layers, { id, Component, props, close }],
    );
    return Object.assign(answer, { close });
  }, []);

  return [stack, present];
}
