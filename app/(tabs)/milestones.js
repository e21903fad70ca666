import { useState } from 'react';
import ChapterList from '../../src/components/milestones/ChapterList';
import JournalSearch from '../../src/components/milestones/JournalSearch';
import ForShownChild from '../../src/components/shell/ForShownChild';

function Milestones({ child }) {
  const [isSearching, setSearching] = useState(false);
  return isSearching ? (
    <JournalSearch child={child} onClose={() => setSearching(false)} />
  ) : (
    <ChapterList child={child} onSearch={() => setSearching(true)} />
  );
}

export default function MilestonesTab() {
  return <ForShownChild page={Milestones} />;
}
