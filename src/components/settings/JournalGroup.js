import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import { useChildren } from '../../hooks/useChild';
import { useOverlay } from '../../hooks/useOverlay';
import { useWording } from '../../hooks/useWording';
import { LANGUAGE_SETTINGS, LANGUAGES } from '../../i18n/languages';
import { changeSettings, memoriesHiddenByHemisphere } from '../../services/settings';
import Choices from '../common/Choices';
import MenuGroup from '../common/MenuGroup';
import MenuItem from '../common/MenuItem';
import { openChildForm } from '../common/navigation';
import Sheet from '../common/Sheet';
import { useHidingWarning } from '../common/useHidingWarning';
import ChildrenSheet from './ChildrenSheet';
import HemisphereChoices from './HemisphereChoices';

function ChoiceSheet({ choices: List, label, close, ...props }) {
  return (
    <Sheet title={label} close={close}>
      <List label={label} onChange={close} {...props} />
    </Sheet>
  );
}

export default function JournalGroup() {
  const { t, list } = useWording();
  const app = useApp();
  const present = useOverlay();
  const mayHide = useHidingWarning();
  const { attempt } = useAction();
  const children = useChildren();
  const hemisphere = useJournal((state) => state.settings.hemisphere);
  const language = useJournal((state) => state.settings.language);
  const languageName = (setting) => LANGUAGES[setting]?.name ?? t('settings.systemLanguage');

  async function chooseHemisphere() {
    const chosen = await present(ChoiceSheet, {
      choices: HemisphereChoices,
      label: t('settings.hemisphere'),
      value: hemisphere,
    });
    if (chosen && (await mayHide(memoriesHiddenByHemisphere(app, chosen)))) {
      await changeSettings(app, { hemisphere: chosen });
    }
  }

  async function chooseLanguage() {
    const options = LANGUAGE_SETTINGS.map((value) => ({ value, label: languageName(value) }));
    const chosen = await present(ChoiceSheet, {
      choices: Choices,
      label: t('settings.language'),
      value: language,
      options,
    });
    if (chosen) await changeSettings(app, { language: chosen });
  }

  return (
    <MenuGroup title={t('settings.journal')}>
      <MenuItem
        icon="people-outline"
        label={t('settings.children')}
        value={list(children.map((child) => child.firstName))}
        onPress={() => (children.length ? present(ChildrenSheet) : openChildForm())}
      />
      <MenuItem
        icon="earth-outline"
        label={t('settings.hemisphere')}
        value={t(`settings.hemispheres.${hemisphere}`)}
        onPress={() => attempt(chooseHemisphere)}
      />
      <MenuItem
        icon="language-outline"
        label={t('settings.language')}
        value={languageName(language)}
        onPress={() => attempt(chooseLanguage)}
      />
    </MenuGroup>
  );
}
