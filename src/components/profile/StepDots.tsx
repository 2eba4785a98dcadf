import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout, radius, space, themedStyles} from '../../styles';
import {Row} from '../base';

export function StepDots({step, steps}: {step: number; steps: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('profile.welcome.step', {step, steps})}
      style={[layout.centred, styles.dots]}>
      {Array.from({length: steps}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index + 1 === step && styles.current]}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  dots: {paddingBottom: space.xs},
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  current: {width: 24, backgroundColor: colors.accent},
}));
