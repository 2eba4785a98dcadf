import {useTranslation} from 'react-i18next';
import {TitledCard} from '../base';
import {ChartButton} from './ChartButton';
import {ColumnChart} from './ColumnChart';
import type {Breakdown, ColumnChartView} from './view';

interface TrendCardProps {
  trend: ColumnChartView;
  onOpen(breakdown: Breakdown): void;
}

export function TrendCard({trend, onOpen}: TrendCardProps) {
  const {t} = useTranslation();
  return (
    <TitledCard
      icon="shield-checkmark-outline"
      tint="green"
      title={t('report.trend.title')}>
      <ChartButton chart={trend} onOpen={onOpen}>
        <ColumnChart chart={trend} />
      </ChartButton>
    </TitledCard>
  );
}
