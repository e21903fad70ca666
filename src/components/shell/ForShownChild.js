import { useShownChild } from '../../hooks/useChild';
import ScrollPage from '../common/ScrollPage';
import RecoveryNotice from './RecoveryNotice';
import Welcome from './Welcome';

/** A tab's `page` for the shown child, started afresh for each; with no child, the welcome. */
export default function ForShownChild({ page: Page }) {
  const child = useShownChild();
  if (child) return <Page key={child.id} child={child} />;
  return (
    <ScrollPage>
      <RecoveryNotice />
      <Welcome />
    </ScrollPage>
  );
}
