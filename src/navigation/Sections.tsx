import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {ReportContainer} from '../containers/ReportContainer';
import {SandboxContainer} from '../containers/SandboxContainer';
import {ScenariosContainer} from '../containers/ScenariosContainer';
import {SettingsContainer} from '../containers/SettingsContainer';
import {WishListContainer} from '../containers/WishListContainer';
import {DrawerMenu} from './DrawerMenu';
import type {SectionRoutes} from './routes';
import {useTranslation} from 'react-i18next';

const Drawer = createDrawerNavigator<SectionRoutes>();

const renderMenu = (props: DrawerContentComponentProps) => (
  <DrawerMenu {...props} />
);

export function Sections() {
  const {t} = useTranslation();
  return (
    <Drawer.Navigator
      drawerContent={renderMenu}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {width: 280, overflow: 'hidden'},
        overlayAccessibilityLabel: t('common.closeMenu'),
      }}>
      <Drawer.Screen name="WishList" component={WishListContainer} />
      <Drawer.Screen name="Sandbox" component={SandboxContainer} />
      <Drawer.Screen name="Scenarios" component={ScenariosContainer} />
      <Drawer.Screen name="Report" component={ReportContainer} />
      <Drawer.Screen name="Settings" component={SettingsContainer} />
    </Drawer.Navigator>
  );
}
