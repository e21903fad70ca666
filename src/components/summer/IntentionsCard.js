import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSummerFull, MAX_INTENTIONS } from '../../domain/limits';
import { useIntentions } from '../../hooks/useChild';
import { useOverlay } from '../../hooks/useOverlay';
import Announcement from '../common/Announcement';
import Card from '../common/Card';
import Chip from '../common/Chip';
import SectionHeading from '../common/SectionHeading';
import Type from '../common/Type';
import AddIntention from './AddIntention';
import IntentionRow from './IntentionRow';
import SuggestionsSheet from './SuggestionsSheet';

export default function IntentionsCard({ child, summer }) {
  const { t } = useTranslation();
  const present = useOverlay();
  const navigation = useNavigation();
  const intentions = useIntentions(child, summer.year);
  const [editedId, setEditedId] = useState(null);
  const isFull = isSummerFull(intentions);

  useEffect(() => navigation.addListener('blur', () => setEditedId(null)), [navigation]);

  return (
    <Card style={styles.card}>
      <SectionHeading title={t('intentions.title')}>
        <Chip
          look="tinted"
          icon="sparkles-outline"
          label={t('intentions.suggestions')}
          disabled={isFull}
          onPress={() => present(SuggestionsSheet, { child, summer })}
        />
      </SectionHeading>
      <View>
        {intentions.map((intention) => (
          <IntentionRow
            key={intention.id}
            intention={intention}
            childId={child.id}
            isEdited={intention.id === editedId}
            onEdit={setEditedId}
          />
        ))}
        {intentions.length === 0 && (
          <Type tone="muted" style={styles.empty}>
            {t('intentions.empty')}
          </Type>
        )}
      </View>
      <AddIntention childId={child.id} year={summer.year} disabled={isFull} />
      {isFull && (
        <Announcement
          kind="caption"
          tone="muted"
          message={t('intentions.full', { max: MAX_INTENTIONS })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, gap: 6 },
  empty: { paddingBottom: 8 },
});
