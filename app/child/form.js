import { useLocalSearchParams } from 'expo-router';
import ChildForm from '../../src/components/child/ChildForm';
import NotHere from '../../src/components/shell/NotHere';
import { useRecordAsOpened } from '../../src/hooks/useApp';

export default function ChildFormScreen() {
  const { id } = useLocalSearchParams();
  const child = useRecordAsOpened('children', id);
  return id && !child ? <NotHere /> : <ChildForm key={id} child={child} />;
}
