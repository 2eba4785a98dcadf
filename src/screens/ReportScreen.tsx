import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen, Stack} from '../components/base';
import {CutsCard} from '../components/report/CutsCard';
import {FigureTiles} from '../components/report/FigureTiles';
import {LabelCard} from '../components/report/LabelCard';
import {MonthSwitcher} from '../components/report/MonthSwitcher';
import {TrendCard} from '../components/report/TrendCard';
import {TriggersCard} from '../components/report/TriggersCard';
import type {Breakdown, ReportView} from '../components/report/view';
import {useFormat} from '../hooks/useFormat';
import type {Month} from '../rules/calendar';
import type {Category} from '../rules/records';

interface ReportScreenProps {
  view: ReportView;
  thisMonth: Month;
  lastActiveMonth?: Month;
  categories: readonly Category[];
  exporting: boolean;
  onMenu(): void;
  onShowMonth(month: Month): void;
  onChooseMonth(): void;
  onOpenBreakdown(breakdown: Breakdown): void;
  onOpenBudget(categoryId?: string): void;
  onOpenWishList(): void;
  onExport(): void;
}

export function ReportScreen({
  view: {month, label, figures, triggers, trend, cuts, decided},
  thisMonth,
  lastActiveMonth,
  categories,
  exporting,
  onMenu,
  onShowMonth,
  onChooseMonth,
  onOpenBreakdown,
  onOpenBudget,
  onOpenWishList,
  onExport,
}: ReportScreenProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const hasDecisions = decided.length > 0;
  const isThisMonth = month === thisMonth;
  return (
    <Screen
      title={t('common.sections.Report')}
      onMenu={onMenu}
      actions={
        <MonthSwitcher
          month={month}
          thisMonth={thisMonth}
          onChange={onShowMonth}
          onChoose={onChooseMonth}
        />
      }
      hero={hasDecisions && <LabelCard {...label} />}
      footer={
        hasDecisions && (
          <Button
            icon="share-outline"
            label={t(exporting ? 'report.pdf.preparing' : 'report.pdf.export')}
            busy={exporting}
            onPress={onExport}
          />
        )
      }>
      {hasDecisions ? (
        <FigureTiles figures={figures} onOpen={onOpenBreakdown} />
      ) : (
        <EmptyState
          icon="bar-chart-outline"
          title={t('report.empty.title')}
          message={
            isThisMonth
              ? t('report.empty.thisMonth')
              : t('report.empty.pastMonth', {month: format.month(month)})
          }>
          <Stack>
            {isThisMonth && (
              <Button
                label={t('report.empty.openWishList')}
                onPress={onOpenWishList}
              />
            )}
            {lastActiveMonth && (
              <Button
                variant="link"
                label={t('report.empty.openMonth', {
                  month: format.month(lastActiveMonth),
                })}
                onPress={() => onShowMonth(lastActiveMonth)}
              />
            )}
          </Stack>
        </EmptyState>
      )}
      {triggers && (
        <TriggersCard triggers={triggers} onOpen={onOpenBreakdown} />
      )}
      {(hasDecisions || cuts.rows.length > 0) && (
        <CutsCard
          cuts={cuts}
          categories={categories}
          onOpenBudget={onOpenBudget}
        />
      )}
      {trend && <TrendCard trend={trend} onOpen={onOpenBreakdown} />}
    </Screen>
  );
}
