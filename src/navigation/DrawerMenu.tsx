import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Divider,
  Icon,
  Mark,
  Text,
  Touchable,
  type IconName,
} from '../components/base';
import {layout, radius, space, themedStyles} from '../styles';

const ICONS = {
  WishList: 'heart-outline',
  Sandbox: 'git-compare-outline',
  Scenarios: 'compass-outline',
  Report: 'bar-chart-outline',
  Settings: 'settings-outline',
  Budgets: 'wallet-outline',
} satisfies Record<string, IconName>;

type Destination = keyof typeof ICONS;

export function DrawerMenu({state, navigation}: DrawerContentComponentProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const closed = useDrawerStatus() === 'closed';

  function entry(name: Destination) {
    const current = state.routeNames[state.index] === name;
    const label = t(`common.sections.${name}`);
    return (
      <Touchable
        key={name}
        label={label}
        accessibilityState={{selected: current}}
        tabIndex={closed ? -1 : 0}
        onPress={() => {
          navigation.closeDrawer();
          navigation.navigate(name);
        }}
        style={[styles.entry, current && styles.current]}>
        <Icon
          name={ICONS[name]}
          size={22}
          color={current ? 'indigo' : 'secondary'}
        />
        <Text
          weight={current ? 'semibold' : 'regular'}
          color={current ? 'indigo' : 'text'}
          style={layout.fill}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <ScrollView
      aria-hidden={closed}
      testID="menu"
      style={styles.menu}
      bounces={false}
      contentContainerStyle={{paddingBottom: bottom}}>
      <View style={[styles.brand, {paddingTop: top + space.xl}]}>
        <Mark size={48} />
        <View>
          <Text variant="title" color="onBand">
            {t('common.appName')}
          </Text>
          <Text variant="small" color="onBand">
            {t('common.tagline')}
          </Text>
        </View>
      </View>
      <View style={styles.entries}>
        {state.routeNames.map(name => entry(name as Destination))}
        <Divider />
        {entry('Budgets')}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({colors, tints}) => ({
  menu: {backgroundColor: colors.card},
  brand: {padding: space.xl, gap: space.md, backgroundColor: colors.band},
  entries: {padding: space.md, gap: 6},
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 13,
    borderRadius: radius.card,
  },
  current: {backgroundColor: tints.indigo.fill},
}));
