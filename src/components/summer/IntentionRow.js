import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import { usePalette } from '../../hooks/usePalette';
import { say } from '../../hooks/useSnack';
import { draftIds } from '../../services/drafts';
import { removeIntention, toggleIntention } from '../../services/intentions';
import { findById } from '../../utils/lists';
import { RADIUS, TOUCH } from '../../utils/tokens';
import CheckMark from '../common/CheckMark';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';
import Type from '../common/Type';
import IntentionEditor from './IntentionEditor';

const BIN_WIDTH = 120;

function Bin() {
  const palette = usePalette();
  return (
    <View style={[styles.bin, { backgroundColor: palette.danger }]}>
      <Icon name="trash-outline" tone="card" />
    </View>
  );
}

const renderBin = () => <Bin />;

function IntentionRow({ intention, childId, isEdited, onEdit }) {
  const { t } = useTranslation();
  const app = useApp();
  const palette = usePalette();
  const { run, attempt } = useAction();
  const swipeable = useRef(null);
  const { id, text, done } = intention;
  const hasDraft = useJournal(({ drafts }) => Boolean(findById(drafts, draftIds.intention(id))));

  async function remove() {
    await attempt(async () => {
      say('intentions.deleted', { undo: await removeIntention(app, id) });
      onEdit(null);
    });
    swipeable.current?.close();
  }

  if (isEdited || hasDraft) {
    return (
      <View onFocus={() => onEdit(id)}>
        <IntentionEditor
          intention={intention}
          childId={childId}
          onDone={() => onEdit(null)}
          onDelete={remove}
        />
      </View>
    );
  }
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={renderBin}
      rightThreshold={BIN_WIDTH * 0.7}

      onSwipeableWillOpen={remove}
    >
      <View style={[styles.row, { backgroundColor: palette.card }]}>
        <Tappable
          draggable
          role="checkbox"
          label={text}
          aria-checked={done}
          onPress={() => run(() => toggleIntention(app, id))}
          style={styles.check}
        >
          <CheckMark checked={done} />
        </Tappable>
        <Tappable
          label={t('intentions.edit', { text })}
          draggable
          onPress={() => onEdit(id)}
          style={styles.words}
        >
          <Type>{text}</Type>
        </Tappable>
      </View>
    </ReanimatedSwipeable>
  );
}

export default memo(IntentionRow);

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row' },
  check: { width: TOUCH, justifyContent: 'center' },
  words: { flex: 1, paddingVertical: 6, justifyContent: 'center' },
  bin: {
    width: BIN_WIDTH,
    margin: 2,
    borderRadius: RADIUS.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
