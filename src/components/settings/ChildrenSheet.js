import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChildren } from '../../hooks/useChild';
import { PaletteContext, usePaletteOf } from '../../hooks/usePalette';
import { useWording } from '../../hooks/useWording';
import MenuItem from '../common/MenuItem';
import { openChildForm } from '../common/navigation';
import Sheet from '../common/Sheet';

function ChildItem({ child, onPress }) {
  const { longDay } = useWording();
  return (
    <PaletteContext value={usePaletteOf(child.color)}>
      <MenuItem
        icon="happy-outline"
        label={child.firstName}
        value={longDay(child.birthDate)}
        onPress={onPress}
      />
    </PaletteContext>
  );
}

export default function ChildrenSheet({ close }) {
  const { t } = useTranslation();
  const children = useChildren();

  function open(id) {
    close();
    openChildForm(id);
  }

  return (
    <Sheet title={t('settings.children')} close={close}>
      <View>
        {children.map((child) => (
          <ChildItem key={child.id} child={child} onPress={() => open(child.id)} />
        ))}
        <MenuItem icon="add" label={t('child.add')} onPress={open} />
      </View>
    </Sheet>
  );
}
