import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import type {Month} from '../../rules/calendar';
import {monthsIn, yearOf} from '../../rules/report/years';
import {radius, space, themedStyles} from '../../styles';
import {Choices, Divider, Row, Sheet, Text, Touchable} from '../base';

interface MonthCellProps {
  month: Month;
  count: number;
  selected: boolean;
  disabled: boolean;
  onPress(): void;
}

function MonthCell({
  month,
  count,
  selected,
  disabled,
  onPress,
}: MonthCellProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const decisions = t('report.decisions', {count});
  const restingInk = count > 0 ? 'text' : 'secondary';
  return (
    <Touchable
      role="radio"
      label={`${format.month(month)}, ${decisions}`}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.cell,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}>
      <Text
        weight="medium"
        align="center"
        color={selected ? 'onBand' : restingInk}>
        {format.shortMonth(month)}
      </Text>
      {count > 0 && (
        <Text
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1.5}
          color={selected ? 'onBand' : 'link'}>
          {decisions}
        </Text>
      )}
    </Touchable>
  );
}

interface MonthSheetProps {
  month: Month;
  thisMonth: Month;
  years: readonly string[];
  decisionsIn(month: Month): number;
  onChoose(month: Month): void;
  onClose(): void;
}

export function MonthSheet({
  month: shown,
  thisMonth,
  years,
  decisionsIn,
  onChoose,
  onClose,
}: MonthSheetProps) {
  const {t} = useTranslation();
  const [year, setYear] = useState(yearOf(shown));
  return (
    <Sheet title={t('report.month.choose')} onClose={onClose}>
      <Choices<string>
        label={t('report.month.year')}
        options={years.map(value => ({value, label: value}))}
        value={year}
        onChange={setYear}
      />
      <Divider />
      <Row wrap align="stretch" role="radiogroup" aria-label={year}>
        {monthsIn(year).map(month => (
          <MonthCell
            key={month}
            month={month}
            count={decisionsIn(month)}
            selected={month === shown}
            disabled={month > thisMonth}
            onPress={() => onChoose(month)}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = themedStyles(({colors}) => ({
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 60,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  selected: {
    backgroundColor: colors.primaryFill,
    borderColor: colors.primaryFill,
  },
  disabled: {opacity: 0.4},
}));
