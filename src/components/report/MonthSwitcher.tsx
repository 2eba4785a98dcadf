import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {shiftMonth, type Month} from '../../rules/calendar';
import {yearOf} from '../../rules/report/years';
import {radius, space, themedStyles, useDisplay} from '../../styles';
import {Figure, IconButton, Row, Touchable} from '../base';

const FULL_NAME_FROM_WIDTH = 375;

interface MonthSwitcherProps {
  month: Month;
  thisMonth: Month;
  onChange(month: Month): void;
  onChoose(): void;
}

export function MonthSwitcher({
  month,
  thisMonth,
  onChange,
  onChoose,
}: MonthSwitcherProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const narrow = useWindowDimensions().width < FULL_NAME_FROM_WIDTH;
  const {largeText} = useDisplay();
  const name = format.month(month);
  return (
    <Row gap="none" style={styles.switcher}>
      <View style={styles.overName}>
        <IconButton
          icon="chevron-back"
          size={16}
          label={t('report.month.previous')}
          onPress={() => onChange(shiftMonth(month, -1))}
        />
      </View>
      <Touchable
        label={t('report.month.showing', {month: name})}
        onPress={onChoose}
        style={[styles.name, narrow && styles.shortName]}>
        <Figure variant="small" weight="medium" color="onBand" align="center">
          {narrow || largeText
            ? t('report.month.short', {
                month: format.shortMonth(month),
                year: yearOf(month),
              })
            : name}
        </Figure>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        size={16}
        label={t('report.month.next')}
        disabled={month >= thisMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  switcher: {
    marginRight: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.bandCard,
  },
  name: {width: 116, marginHorizontal: -space.md},
  // The name reaches under both arrows, and must not take their touches.
  overName: {zIndex: 1},
  shortName: {width: 72},
}));
