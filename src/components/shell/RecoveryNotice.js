import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import { useOverlay } from '../../hooks/useOverlay';
import { say } from '../../hooks/useSnack';
import { eraseSetAside, restoreSetAside } from '../../services/recovery';
import Announcement from '../common/Announcement';
import Button from '../common/Button';
import Card from '../common/Card';
import Dialog from '../common/Dialog';
import Type from '../common/Type';

/** Says that a journal was set aside and why, and offers to restore or erase it. */
export default function RecoveryNotice() {
  const { t } = useTranslation();
  const app = useApp();
  const present = useOverlay();
  const { attempt } = useAction();
  const journal = useJournal(
    ({ setAside }) =>
      setAside.find(({ copy }) => copy) ??
      setAside.find(({ reason }) => reason === 'newer') ??
      setAside[0],
  );
  if (!journal) return null;
  const { reason, copy } = journal;

  async function restore() {
    await restoreSetAside(app);
    say('recovery.restored');
  }

  async function erase() {
    const agreed = await present(Dialog, {
      title: t('recovery.eraseTitle'),
      message: t('recovery.eraseBody'),
      confirm: t('recovery.erase'),
      danger: true,
    });
    if (agreed) await eraseSetAside(app, journal);
  }

  return (
    <Card style={styles.notice}>
      <Announcement kind="heading" message={t(`recovery.titles.${reason}`)} />
      <Type tone="muted">{t(`recovery.reasons.${reason}`)}</Type>
      {reason !== 'newer' && <Type>{t(copy ? 'recovery.hasCopy' : 'recovery.noCopy')}</Type>}
      {copy && <Button label={t('recovery.restore')} onPress={() => attempt(restore)} />}
      <Button look="outline" danger label={t('recovery.erase')} onPress={() => attempt(erase)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 8, gap: 10 },
});
