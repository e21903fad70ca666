import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { localDay } from '../../domain/days';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useChildren } from '../../hooks/useChild';
import { useOverlay } from '../../hooks/useOverlay';
import { say } from '../../hooks/useSnack';
import { useWording } from '../../hooks/useWording';
import {
  mergeBackup,
  previewMerge,
  previewReplace,
  replaceWithBackup,
} from '../../services/backup/importBackup';
import { inOrder } from '../../utils/lists';
import { CHILD_COLORS } from '../../utils/tokens';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import Chip from '../common/Chip';
import Dialog from '../common/Dialog';
import Hint from '../common/Hint';
import Sheet from '../common/Sheet';
import Type from '../common/Type';
import MemoryConflict from './MemoryConflict';
import MergeSummary from './MergeSummary';

export default function ImportPreview({ backup, close }) {
  const { t, longDay, list } = useWording();
  const app = useApp();
  const present = useOverlay();
  const { attempt } = useAction();
  const names = useChildren().map((child) => child.firstName);
  const [choices, setChoices] = useState({ apart: {}, kept: {} });
  const plan = useMemo(() => previewMerge(app, backup, choices), [app, backup, choices]);
  const { children } = backup.records;

  const choose = (kind, id, value) =>
    setChoices({ ...choices, [kind]: { ...choices[kind], [id]: value } });

  async function merge() {
    await mergeBackup(app, backup, choices);
    close();
    say('backup.merged');
  }

  async function replace() {
    const count = previewReplace(app, backup).hiddenMemories;
    const paragraphs = [
      names.length ? t('backup.replaceBody', { names: list(names) }) : t('backup.replaceNothing'),
      count > 0 && t('backup.hides', { count }),
    ];
    const agreed = await present(Dialog, {
      title: t('backup.replaceTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirm: t('backup.replace'),
      danger: names.length > 0,
    });
    if (!agreed) return;
    await replaceWithBackup(app, backup);
    close();
    say('backup.replaced');
  }

  return (
    <Sheet
      title={t('backup.from', { date: longDay(localDay(backup.exportedAt)) })}
      close={() => attempt(close)}
      actions={
        <>
          <Button label={t('backup.merge')} onPress={() => attempt(merge)} />
          <Button
            look="outline"
            danger
            label={t('backup.replace')}
            onPress={() => attempt(replace)}
          />
        </>
      }
    >
      <View style={styles.children}>
        {inOrder(children).map(({ id, firstName, color }) => (
          <Chip key={id} label={firstName} dot={CHILD_COLORS[color].swatch} />
        ))}
        {children.length === 0 && <Type>{t('backup.noChildren')}</Type>}
      </View>
      <MergeSummary plan={plan} />
      {plan.hiddenMemories > 0 && (
        <Hint icon="eye-off-outline" message={t('backup.hides', { count: plan.hiddenMemories })} />
      )}
      {plan.sameChildren.map(({ incoming, local, joined }) => (
        <CheckRow
          key={incoming.id}
          label={t('backup.sameChild', { incoming: incoming.firstName, local: local.firstName })}
          checked={joined}
          onPress={() => choose('apart', incoming.id, joined)}
        />
      ))}
      {plan.conflicts.map((conflict) => (
        <MemoryConflict
          key={conflict.id}
          conflict={conflict}
          onKeep={(side) => choose('kept', conflict.id, side)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  children: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
