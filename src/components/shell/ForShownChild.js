import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useShownChild } from '../../hooks/useChild';
import ScrollPage from '../common/ScrollPage';
import RecoveryNotice from './RecoveryNotice';
import Welcome from './Welcome';

/** A tab that is out of sight waits to draw another child until it is opened. */
function OnceOpened({ children }) {
  const isFocused = useIsFocused();
  const [wasOpened, setOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setOpened(true);
  return wasOpened && children;
}

/** A tab's `page` for the shown child, started afresh for each; with no child, the welcome. */
export default function ForShownChild({ page: Page }) {
  const child = useShownChild();
  if (child) {
    return (
      <OnceOpened key={child.id}>
        <Page child={child} />
      </OnceOpened>
    );
  }
  return (
    <ScrollPage>
      <RecoveryNotice />
      <Welcome />
    </ScrollPage>
  );
}
