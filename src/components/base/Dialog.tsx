import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import type {ConfirmRequest} from '../../hooks/useOverlays';
import {layout, radius, space, themedStyles} from '../../styles';
import {takeAndroidBack} from '../../utils/androidBack';
import {Button} from './Button';
import {Row, Stack} from './Flex';
import {Text} from './Text';

export interface DialogProps extends ConfirmRequest {
  onAnswer(confirmed: boolean): void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: DialogProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  useEffect(() => {
    Keyboard.dismiss();
    return takeAndroidBack(() => onAnswer(false));
  }, [onAnswer]);
  return (
    <View style={[StyleSheet.absoluteFill, layout.centred, styles.scrim]}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onAnswer(false)}
        style={styles.dialog}>
        <ScrollView tabIndex={0}>
          <Stack>
            <Text variant="heading" weight="semibold" role="heading">
              {title}
            </Text>
            <Text variant="label" color="secondary">
              {message}
            </Text>
          </Stack>
        </ScrollView>
        <Row wrap>
          <Button
            grow
            small
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            grow
            small
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Row>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  scrim: {padding: space.page, backgroundColor: colors.scrim},
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    padding: space.page,
    gap: space.page,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
