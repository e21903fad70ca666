import { Tabs } from 'expo-router/js-tabs';
import ChildSwitcher from '../../src/components/shell/ChildSwitcher';
import TabBar, { TABS } from '../../src/components/shell/TabBar';

const OPTIONS = {
  headerShown: false,
  freezeOnBlur: true,
  sceneStyle: { backgroundColor: 'transparent' },
};

export default function TabsLayout() {
  return (
    <>
      <ChildSwitcher />
      <Tabs screenOptions={OPTIONS} tabBar={(props) => <TabBar {...props} />}>
        {Object.keys(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </>
  );
}
