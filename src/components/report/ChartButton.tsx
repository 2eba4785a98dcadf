import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, Row, Stack, Touchable, ValueRow} from '../base';
import type {Breakdown, ChartView} from './view';

interface ChartButtonProps {
  chart: ChartView;
  onOpen(breakdown: Breakdown): void;
  children: ReactNode;
}

/** A titled chart that opens its items. One target, since a single column is too narrow for a thumb. */
export function ChartButton({chart, onOpen, children}: ChartButtonProps) {
  const {t} = useTranslation();
  return (
    <Touchable
      label={`${chart.title}, ${chart.answer}. ${chart.description}`}
      accessibilityHint={t('report.opensItems')}
      onPress={() => onOpen(chart)}>
      <Stack style={styles.content}>
        <Row gap="xs">
          <Stack fill>
            <ValueRow label={chart.title} value={chart.answer} />
          </Stack>
          <Icon name="chevron-forward" size={16} color="secondary" />
        </Row>
        {children}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({content: {pointerEvents: 'none'}});
