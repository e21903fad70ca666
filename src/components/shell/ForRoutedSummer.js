import { useLocalSearchParams } from 'expo-router';
import { useCalendar, useShownChild } from '../../hooks/useChild';
import NotHere from './NotHere';

function ForChild({ page: Page, child }) {
  const year = Number(useLocalSearchParams().year);
  return useCalendar(child).isOpen(year) ? <Page child={child} year={year} /> : <NotHere />;
}

/** A `page` for the shown child and the route's `year`, if that summer can be opened. */
export default function ForRoutedSummer({ page }) {
  const child = useShownChild();
  return child ? <ForChild page={page} child={child} /> : <NotHere />;
}
