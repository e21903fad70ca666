import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../../hooks/usePalette';
import { FIXED } from '../../utils/tokens';

export default function Icon({ name, size = 20, tone = 'text' }) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone] ?? FIXED[tone]} />;
}
