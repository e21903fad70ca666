import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { monthsOld } from '../../domain/days';
import { foldText } from '../../domain/search';
import { traditionsBefore } from '../../domain/traditions';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useIntentions } from '../../hooks/useChild';
import { useWording } from '../../hooks/useWording';
import { suggestionsFor } from '../../i18n/catalogs';
import { addIntention } from '../../services/intentions';
import Icon from '../common/Icon';
import SectionHeading from '../common/SectionHeading';
import Sheet from '../common/Sheet';
import Tappable from '../common/Tappable';
import Type from '../common/Type';

// Any more traditions follow the catalog, so that they never bury it.
const LEADING_TRADITIONS = 5;

function Offer({ text, isAdded, onPress }) {
  const { t } = useTranslation();
  return (
    <Tappable
      label={text}
      accessibilityHint={isAdded ? t('intentions.alreadyAdded') : undefined}
      disabled={isAdded}
      onPress={onPress}
      style={styles.offer}
    >
      <Icon
        name={isAdded ? 'checkmark-circle' : 'add-circle-outline'}
        size={26}
        tone={isAdded ? 'muted' : 'accent'}
      />
      <Type>{text}</Type>
    </Tappable>
  );
}

export default function SuggestionsSheet({ child, summer, close }) {
  const { t, language } = useWording();
  const app = useApp();
  const { attempt } = useAction();
  const intentions = useIntentions(child, summer.year);
  const [traditions] = useState(() =>
    traditionsBefore(app.journal.store.getState(), child.id, summer.year).map((text) => ({ text })),
  );
  const addedKeys = new Set(intentions.map((intention) => intention.suggestionKey));
  const addedTexts = new Set(intentions.map((intention) => foldText(intention.text)));
  const sections = [
    [t('intentions.traditions'), traditions.slice(0, LEADING_TRADITIONS)],
    [
      t('intentions.forThisAge'),
      suggestionsFor(language, monthsOld(child.birthDate, summer.start)),
    ],
    [t('intentions.traditions'), traditions.slice(LEADING_TRADITIONS)],
  ].filter(([, offers]) => offers.length);

  const add = ({ key, text }) =>
    attempt(async () => {
      await addIntention(app, { childId: child.id, year: summer.year, text, suggestionKey: key });
      close();
    });

  return (
    <Sheet title={t('intentions.suggestions')} close={close}>
      {sections.map(([title, offers], position) => (
        <View key={position}>
          <SectionHeading title={title} />
          {offers.map((offer) => (
            <Offer
              key={offer.text}
              text={offer.text}
              isAdded={addedKeys.has(offer.key) || addedTexts.has(foldText(offer.text))}
              onPress={() => add(offer)}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  offer: { minHeight: 48, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
