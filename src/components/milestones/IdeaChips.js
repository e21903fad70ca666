import { memo, useDeferredValue, useMemo, useRef } from 'react';
import { useSteady } from '../../hooks/useSteady';
import { useWording } from '../../hooks/useWording';
import { milestoneIdeasFor } from '../../i18n/catalogs';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Field from '../common/Field';

// The form opens with those in sight, and the rest follow.
const IN_SIGHT = 4;

const IdeaChip = memo(function IdeaChip({ text, selected, onChoose }) {
  return <Chip label={text} selected={selected} onPress={() => onChoose(text)} />;
});

/**
 * Ideas for a child of `months`. The one whose text is the title's `value` is selected, and tapping
 * it again brings back what the parent had typed.
 */
export default function IdeaChips({ months, value, onChange }) {
  const { t, language } = useWording();
  const ideas = useMemo(() => milestoneIdeasFor(language, months), [language, months]);
  const count = useDeferredValue(ideas.length, IN_SIGHT);
  const ownWords = useRef('');
  const choose = useSteady((text) => {
    if (ideas.every((idea) => idea.text !== value)) ownWords.current = value;
    onChange((text === value && ownWords.current) || text);
  });

  return (
    <Field label={t('milestones.ideas', { count: Math.floor(months / 12) })}>
      <ChipRow key={months}>
        {ideas.slice(0, count).map(({ key, text }) => (
          <IdeaChip key={key} text={text} selected={text === value} onChoose={choose} />
        ))}
      </ChipRow>
    </Field>
  );
}
