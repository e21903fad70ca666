import { useTranslation } from 'react-i18next';
import Button from './Button';
import Panel from './Panel';

/** Rises from the foot of the screen. It ends in Cancel after `actions`, or else in Close. */
export default function Sheet({ title, actions, close, children }) {
  const { t } = useTranslation();
  const buttons = actions ? (
    <>
      {actions}
      <Button look="plain" label={t('common.cancel')} onPress={close} />
    </>
  ) : (
    <Button look="outline" label={t('common.close')} onPress={close} />
  );

  return (
    <Panel title={title} actions={buttons} onDismiss={close}>
      {children}
    </Panel>
  );
}
