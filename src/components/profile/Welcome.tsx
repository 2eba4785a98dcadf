import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout, radius, space, themedStyles} from '../../styles';
import {
  Button,
  Card,
  Figure,
  Icon,
  IconBadge,
  Mark,
  Row,
  Stack,
  Text,
} from '../base';

const PROMISES = [
  {
    key: 'cost',
    icon: 'time-outline',
    tint: 'amber',
    place: {top: 20, left: -4},
  },
  {
    key: 'wait',
    icon: 'snow-outline',
    tint: 'blue',
    place: {top: 36, right: -13},
  },
  {
    key: 'keep',
    icon: 'shield-checkmark-outline',
    tint: 'green',
    place: {bottom: -16, left: 44},
  },
] as const;

export function WelcomeHero() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="xxl" align="center" style={styles.hero}>
      <View aria-hidden style={[layout.centred, styles.orbit]}>
        <View style={[layout.centred, styles.disc]}>
          <Mark size={68} />
        </View>
        {PROMISES.map(({key, icon, tint, place}) => (
          <View key={key} style={[styles.satellite, place]}>
            <IconBadge icon={icon} tint={tint} />
          </View>
        ))}
      </View>
      <Stack gap="xs" style={styles.words}>
        <Figure role="heading" color="onBand" align="center">
          {t('common.appName')}
        </Figure>
        <Text color="onBand" align="center">
          {t('common.tagline')}
        </Text>
      </Stack>
    </Stack>
  );
}

export function WelcomePromises({onRestore}: {onRestore(): void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Card style={styles.promises}>
        {PROMISES.map(({key, icon, tint}) => (
          <Row key={key} gap="md">
            <IconBadge icon={icon} tint={tint} />
            <Stack fill gap="none">
              <Text weight="medium">{t(`profile.welcome.${key}.title`)}</Text>
              <Text variant="small" color="secondary">
                {t(`profile.welcome.${key}.text`)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
      <Stack gap="none" align="center" style={styles.footnote}>
        <Row>
          <Icon name="lock-closed-outline" size={14} color="secondary" />
          <Text variant="small" color="secondary" style={layout.shrink}>
            {t('profile.welcome.private')}
          </Text>
        </Row>
        <Button
          variant="link"
          label={t('profile.welcome.restore')}
          onPress={onRestore}
        />
      </Stack>
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  hero: {paddingBottom: space.md},
  orbit: {
    width: 176,
    height: 176,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.bandRule,
  },
  disc: {
    width: 120,
    height: 120,
    borderRadius: radius.round,
    backgroundColor: colors.bandCard,
  },
  satellite: {position: 'absolute'},
  words: {alignSelf: 'stretch'},
  promises: {gap: space.page, paddingVertical: space.page},
  footnote: {paddingTop: space.xs},
}));
