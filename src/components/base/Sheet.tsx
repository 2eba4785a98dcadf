import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useConfirmDiscard} from '../../hooks/useOverlays';
import {COLUMN_WIDTH, layout, radius, space, themedStyles} from '../../styles';
import {IconButton} from './IconButton';
import {SheetLayer, useOpenDialog} from './OverlayProvider';
import {Text} from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** It holds a changed form, so closing asks first. */
  dirty?: boolean;
  /** The child is a list that scrolls itself; the sheet takes its full height. */
  list?: boolean;
}

/** Open while mounted. iOS cannot swap one sheet for another in one step: nest them, or change the content. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  dirty,
  list,
}: SheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const still = useReducedMotion();
  const dialog = useOpenDialog();
  const confirmDiscard = useConfirmDiscard();

  async function close() {
    if (!dirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={() => (dialog ? dialog.onAnswer(false) : close())}>
      <SheetLayer>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={close}
            style={[
              !list && layout.fill,
              styles.outside,
              {minHeight: top + space.xl},
            ]}
          />
          <View
            style={[
              styles.sheet,
              list && layout.fill,
              {paddingBottom: Math.max(bottom, space.lg)},
            ]}>
            <View style={styles.header}>
              <Text
                variant="heading"
                weight="semibold"
                role="heading"
                numberOfLines={2}
                style={layout.fill}>
                {title}
              </Text>
              <IconButton
                icon="close-outline"
                color="secondary"
                label={t('common.close')}
                onPress={close}
              />
            </View>
            {list ? (
              children
            ) : (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardAvoidingView>
      </SheetLayer>
    </Modal>
  );
}

const useStyles = themedStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  outside: {outlineWidth: 0, outlineStyle: 'solid'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.page,
    paddingRight: space.sm,
  },
  content: {
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
    gap: space.md,
  },
  footer: {paddingHorizontal: space.page, paddingTop: space.sm, gap: space.sm},
}));
