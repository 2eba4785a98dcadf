import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, space, themedStyles} from '../styles';
import {Button, Icon, Row, Stack, Text} from './base';

/** Takes its own room below the screens, so that it covers no control. */
export function SaveFailedBanner({onRetry}: {onRetry(): Promise<void>}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const [triedAgain, setTriedAgain] = useState(false);
  const title = t(`recovery.saveFailed.${triedAgain ? 'again' : 'title'}`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View
      role="alert"
      style={[styles.banner, {paddingBottom: Math.max(bottom, space.md)}]}>
      <Row wrap style={[layout.column, styles.parts]}>
        <Row gap="md" style={styles.words}>
          <Icon name="warning-outline" color="red" />
          <Stack fill gap="none">
            <Text variant="small" weight="semibold" color="red">
              {title}
            </Text>
            <Text variant="caption" color="red">
              {t('recovery.saveFailed.message')}
            </Text>
          </Stack>
        </Row>
        <Button
          small
          variant="outline"
          label={t('common.retry')}
          onPress={() => onRetry().catch(() => setTriedAgain(true))}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({tints}) => ({
  banner: {paddingTop: space.md, backgroundColor: tints.red.fill},
  parts: {justifyContent: 'flex-end'},
  words: {flexGrow: 1, flexBasis: 200},
}));
