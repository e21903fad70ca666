import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '../../hooks/useOverlay';
import Dialog from './Dialog';

/**
 * Asks "Discard changes?" before a changed form is left, by any way out. The function that it
 * returns runs the form's last `task` once, and if that does not answer false, goes to `exit`.
 */
export function useLeaveGuard({ isChanged, discard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const present = useOverlay();
  const finished = useRef(false);

  usePreventRemove(isChanged, async ({ data }) => {
    if (!finished.current) {
      const agreed = await present(Dialog, {
        title: t('forms.discardTitle'),
        message: t('forms.discardBody'),
        confirm: t('forms.discard'),
        decline: t('forms.keepEditing'),
        danger: true,
      });
      if (!agreed) return;
      discard?.();
    }
    navigation.dispatch(data.action);
  });

  // What was typed and then undone by hand still has a draft.
  const onLeave = useEffectEvent(() => isChanged || discard?.());
  useEffect(() => navigation.addListener('beforeRemove', () => onLeave()), [navigation]);

  return async function finish(task, exit = navigation.goBack) {
    if (finished.current || (await task()) === false) return;
    finished.current = true;
    exit();
  };
}
