import MemoryForm from '../../src/components/memory/MemoryForm';
import ForRoutedSummer from '../../src/components/shell/ForRoutedSummer';

export default function MemoryFormScreen() {
  return <ForRoutedSummer page={MemoryForm} />;
}
