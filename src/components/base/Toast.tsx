import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ToastRequest} from '../../hooks/useOverlays';
import {layout, radius, space, themedStyles} from '../../styles';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Clears the wish list's Add button, and a sheet's buttons. */
const LEAST_RISE = 88;

export function Toast({
  message,
  tone,
  action,
  above,
  onClose,
}: ToastRequest & {above: number; onClose(): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      style={[
        layout.column,
        styles.place,
        {bottom: Math.max(bottom + LEAST_RISE, above + space.md)},
      ]}>
      <View
        role="alert"
        style={[styles.toast, tone === 'error' && styles.error]}>
        <Text
          variant="label"
          color="onBand"
          numberOfLines={6}
          style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={styles.action}>
            <Text
              variant="label"
              weight="semibold"
              color={tone ? 'onBand' : 'toastAction'}>
              {action.label}
            </Text>
          </Touchable>
        )}
        <IconButton
          icon="close-outline"
          size={20}
          label={t('common.dismiss')}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  place: {position: 'absolute', pointerEvents: 'box-none'},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.raised,
  },
  error: {backgroundColor: colors.dangerFill},
  message: {flex: 1, marginVertical: 14},
  action: {paddingLeft: space.md},
}));
