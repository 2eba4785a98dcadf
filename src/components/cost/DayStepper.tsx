import type {ReactNode} from 'react';
import {CURVE_DAYS} from '../../rules/cost/curve';
import {radius, themedStyles} from '../../styles';
import {IconButton, Row, Stack} from '../base';

interface DayStepperProps {
  day: number;
  onChange(day: number): void;
  earlierLabel: string;
  laterLabel: string;
  children: ReactNode;
}

/** The buttons for what a drag across the curve does. */
export function DayStepper({
  day,
  onChange,
  earlierLabel,
  laterLabel,
  children,
}: DayStepperProps) {
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        size={20}
        color="link"
        label={earlierLabel}
        disabled={day <= 0}
        onPress={() => onChange(day - 1)}
      />
      <Stack
        fill
        gap="none"
        accessible
        aria-live="polite"
        style={styles.reading}>
        {children}
      </Stack>
      <IconButton
        icon="chevron-forward"
        size={20}
        color="link"
        label={laterLabel}
        disabled={day >= CURVE_DAYS}
        onPress={() => onChange(day + 1)}
      />
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  stepper: {borderRadius: radius.field, backgroundColor: colors.page},
  reading: {paddingVertical: 8},
}));
