import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, radius, space, themedStyles} from '../../styles';
import {Icon, Touchable} from '../base';

const SIZE = 56;
/** The room a list leaves below its last row. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * space.page;

export function AddButton({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[layout.column, styles.place, {bottom: bottom + space.page}]}>
      <Touchable
        label={t('common.addItem')}
        onPress={() => onPress()}
        style={[layout.centred, styles.button]}>
        <Icon name="add-outline" size={28} color="onBand" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  place: {
    position: 'absolute',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.raised,
  },
}));
