import { useTranslation } from 'react-i18next';
import PageTitle from '../../src/components/common/PageTitle';
import { openChildForm } from '../../src/components/common/navigation';
import RoundButton from '../../src/components/common/RoundButton';
import ScrollPage from '../../src/components/common/ScrollPage';
import SummerGrid from '../../src/components/horizon/SummerGrid';
import ForShownChild from '../../src/components/shell/ForShownChild';

function Horizon({ child }) {
  const { t } = useTranslation();
  const name = child.firstName;
  return (
    <ScrollPage>
      <PageTitle title={t('horizon.title', { name })}>
        <RoundButton
          icon="pencil"
          label={t('child.edit', { name })}
          onPress={() => openChildForm(child.id)}
        />
      </PageTitle>
      <SummerGrid child={child} />
    </ScrollPage>
  );
}

export default function HorizonTab() {
  return <ForShownChild page={Horizon} />;
}
