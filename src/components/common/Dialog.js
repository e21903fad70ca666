import { useTranslation } from 'react-i18next';
import Button from './Button';
import Panel from './Panel';
import Type from './Type';

/** With `confirm`, a question that closes with true or with nothing. Without it, a plain notice. */
export default function Dialog({
  title,
  message,
  confirm,
  decline,
  danger,
  close,
  onConfirm = () => close(true),
  children,
}) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button label={confirm ?? t('common.ok')} danger={danger} onPress={onConfirm} />
      {confirm && <Button look="plain" label={decline ?? t('common.cancel')} onPress={close} />}
    </>
  );

  return (
    <Panel floating title={title} actions={buttons} onDismiss={close}>
      <Type tone="muted">{message}</Type>
      {children}
    </Panel>
  );
}
