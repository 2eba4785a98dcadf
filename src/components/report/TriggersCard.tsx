import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider, Notice, TitledCard} from '../base';
import {ChartButton} from './ChartButton';
import {ColumnChart} from './ColumnChart';
import {SourceBars} from './SourceBars';
import type {Breakdown, TriggersView} from './view';

interface TriggersCardProps {
  triggers: TriggersView;
  onOpen(breakdown: Breakdown): void;
}

export function TriggersCard({
  triggers: {finding, sources, weekdays, hours},
  onOpen,
}: TriggersCardProps) {
  const {t} = useTranslation();
  return (
    <TitledCard
      icon="flash-outline"
      tint="amber"
      title={t('report.triggers.title')}>
      <Notice icon="bulb-outline" tint="indigo" message={finding} />
      <ChartButton chart={sources} onOpen={onOpen}>
        <SourceBars rows={sources.rows} />
      </ChartButton>
      {[weekdays, hours].map(chart => (
        <Fragment key={chart.title}>
          <Divider />
          <ChartButton chart={chart} onOpen={onOpen}>
            <ColumnChart chart={chart} />
          </ChartButton>
        </Fragment>
      ))}
    </TitledCard>
  );
}
