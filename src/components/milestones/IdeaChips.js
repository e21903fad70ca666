import { useMemo } from 'react';
import { useSteady } from '../../hooks/useSteady';
import { useWording } from '../../hooks/useWording';
import { milestoneIdeasFor } from '../../i18n/catalogs';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Field from '../common/Field';

/** Ideas for a child of `months`. The one whose text is the title's `value` is selected. */
export default function IdeaChips({ months, value, onChange }) {
  const { t, language } = useWording();
  const ideas = useMemo(() => milestoneIdeasFor(language, months), [language, months]);
  const chosen = ideas.find(({ text }) => text === value);
  const choose = useSteady(onChange);

  // Typing in the form leaves the chips as they are.
  const chips = useMemo(
    () =>
      ideas.map((idea) => (
        <Chip
          key={idea.key}
          label={idea.text}
          selected={idea === chosen}
          onPress={() => choose(idea.text)}
        />
      )),
    [ideas, chosen, choose],
  );

  return (
    <Field label={t('milestones.ideas', { count: Math.floor(months / 12) })}>
      <ChipRow key={months}>{chips}</ChipRow>
    </Field>
  );
}
