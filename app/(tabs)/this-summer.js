import ForShownChild from '../../src/components/shell/ForShownChild';
import BetweenSummers from '../../src/components/summer/BetweenSummers';
import SummerPage from '../../src/components/summer/SummerPage';
import { useCalendar } from '../../src/hooks/useChild';

function ThisSummer({ child }) {
  const calendar = useCalendar(child);
  return (
    <SummerPage key={calendar.currentYear} child={child} year={calendar.currentYear}>
      <BetweenSummers calendar={calendar} />
    </SummerPage>
  );
}

export default function ThisSummerTab() {
  return <ForShownChild page={ThisSummer} />;
}
