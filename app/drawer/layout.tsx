import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';

import type { DrawerRoutes } from '../routes';
import DrawerMenu from '../sections/drawer-menu';
import HomeScreen from './home';
import MixerScreen from './mixer';
import MyMixesScreen from './my-mixes';
import SettingsScreen from './settings';
import TripsScreen from './trips';

const Drawer = createDrawerNavigator<DrawerRoutes>();

const renderMenu = (props: DrawerContentComponentProps) => <DrawerMenu {...props} />;

function DrawerLayout() {
  const { t } = useTranslation();
  return (
    <Drawer.Navigator
      drawerContent={renderMenu}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 280 },
        overlayAccessibilityLabel: t('common.closeMenu'),
      }}
    >
      <Drawer.Screen name="home" component={HomeScreen} />
      <Drawer.Screen name="mixer" component={MixerScreen} />
      <Drawer.Screen name="mixes" component={MyMixesScreen} />
      <Drawer.Screen name="trips" component={TripsScreen} />
      <Drawer.Screen name="settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

export default DrawerLayout;
