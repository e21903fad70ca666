import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { localDay, millisecondsToMidnight } from '../domain/days';

export const TodayContext = createContext(null);

export const useToday = () => useContext(TodayContext);

/** The local day, which moves on at midnight and when the app returns to the foreground. */
export function useTodaySource() {
  const [today, setToday] = useState(localDay);

  useEffect(() => {
    let timer;
    function look() {
      clearTimeout(timer);
      timer = setTimeout(look, millisecondsToMidnight());
      setToday(localDay());
    }
    look();
    const subscription = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
