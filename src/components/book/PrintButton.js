import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useOverlay } from '../../hooks/useOverlay';
import { useWording } from '../../hooks/useWording';
import { printBook } from '../../services/print/printBook';
import RoundButton from '../common/RoundButton';
import { useSharing } from '../common/useSharing';
import PrintSheet from './PrintSheet';

export default function PrintButton({ child }) {
  const wording = useWording();
  const { t } = wording;
  const app = useApp();
  const present = useOverlay();
  const share = useSharing();
  const { run } = useAction();

  async function print() {
    const choices = await present(PrintSheet, { childId: child.id });
    if (!choices) return;
    await share({
      notice: { title: t('print.noticeTitle'), message: t('print.noticeBody') },
      working: t('print.working'),
      lacking: t('print.lackingPhotos'),
      make: (task) => printBook(app, { childId: child.id, wording, ...choices, ...task }),
    });
  }

  return <RoundButton icon="print-outline" label={t('print.name')} onPress={() => run(print)} />;
}
