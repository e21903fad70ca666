import { usePalette } from '../../hooks/usePalette';
import QuietNote from '../common/QuietNote';
import ScrollPage from '../common/ScrollPage';

/** A whole screen that needs no navigator, since it may be standing in for one. */
export default function ProblemPage(props) {
  const palette = usePalette();
  return (
    <ScrollPage
      tabIndex={0}
      style={{
        backgroundColor: palette.background,
        maxWidth: '100%',
        paddingTop: 48,
        paddingBottom: 48,
      }}
    >
      <QuietNote {...props} />
    </ScrollPage>
  );
}
