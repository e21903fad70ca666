import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readDedicationForm } from '../../domain/forms';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { draftIds } from '../../services/drafts';
import { paperOfRegion, PAPERS } from '../../services/print/paper';
import Button from '../common/Button';
import CheckRow from '../common/CheckRow';
import Choices from '../common/Choices';
import Field from '../common/Field';
import Sheet from '../common/Sheet';
import TextField from '../common/TextField';

/** Closes with `{dedication, paper, skipEmpty}`. The dedication is kept for the next printing. */
export default function PrintSheet({ childId, close }) {
  const { t } = useTranslation();
  const [paper, setPaper] = useState(paperOfRegion(useLocales()[0].regionCode));
  const [skipEmpty, setSkipEmpty] = useState(true);
  const draft = useDraft({ id: draftIds.dedication(childId), childId, saved: { dedication: '' } });
  const { run, fieldOf } = useAction();
  const papers = Object.keys(PAPERS).map((value) => ({ value, label: t(`print.papers.${value}`) }));

  const make = () => run(() => close({ ...readDedicationForm(draft.values), paper, skipEmpty }));

  return (
    <Sheet
      title={t('print.name')}
      actions={<Button label={t('print.make')} onPress={make} />}
      close={close}
    >
      <TextField
        label={t('print.dedication')}
        placeholder={t('print.dedicationHint')}
        height={96}
        {...fieldOf(draft, 'dedication')}
      />
      <CheckRow
        label={t('print.skipEmpty')}
        checked={skipEmpty}
        onPress={() => setSkipEmpty(!skipEmpty)}
      />
      <Field label={t('print.paper')}>
        <Choices label={t('print.paper')} options={papers} value={paper} onChange={setPaper} />
      </Field>
    </Sheet>
  );
}
