import { useLocalSearchParams } from 'expo-router';
import MilestoneForm from '../../src/components/milestones/MilestoneForm';
import NotHere from '../../src/components/shell/NotHere';
import { useRecordAsOpened } from '../../src/hooks/useApp';
import { useShownChild } from '../../src/hooks/useChild';

export default function MilestoneFormScreen() {
  const { id, year } = useLocalSearchParams();
  const child = useShownChild();
  const milestone = useRecordAsOpened('milestones', id);
  if (!child || (id && milestone?.childId !== child.id)) return <NotHere />;
  return <MilestoneForm key={id} child={child} milestone={milestone} year={Number(year)} />;
}
