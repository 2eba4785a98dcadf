import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BreakdownSheet} from '../components/report/BreakdownSheet';
import {MonthSheet} from '../components/report/MonthSheet';
import {describeReport, type Breakdown} from '../components/report/view';
import {useFormat} from '../hooks/useFormat';
import {useReportExport} from '../hooks/useReportExport';
import {useAppSelector, useAppStore} from '../hooks/useStore';
import type {SectionProps} from '../navigation/routes';
import type {Month} from '../rules/calendar';
import {ReportScreen} from '../screens/ReportScreen';
import {selectCategories} from '../store/selectors/finances';
import {
  selectDecisionCount,
  selectReport,
  selectReportYears,
} from '../store/selectors/report';
import {selectThisMonth} from '../store/selectors/session';

export function ReportContainer({navigation}: SectionProps<'Report'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const focused = useIsFocused();
  const {exporting, exportReport} = useReportExport();
  // Absent while this month is shown, so that the report follows the turn of the month.
  const [pastMonth, setPastMonth] = useState<Month>();
  const [sheet, setSheet] = useState<'months' | Breakdown>();
  const thisMonth = useAppSelector(selectThisMonth);
  const categories = useAppSelector(selectCategories);
  const month = pastMonth ?? thisMonth;
  // Hidden, it keeps what it has: a decision made elsewhere should not wait for its charts.
  const report = useAppSelector(
    state => selectReport(state, month),
    (shown, latest) => !focused || shown === latest,
  );
  const view = useMemo(
    () => describeReport(report, thisMonth, {t, format}),
    [report, thisMonth, t, format],
  );

  const closeSheet = useCallback(() => setSheet(undefined), []);
  // A sheet would otherwise stay in front of the item, or of a reminder that was tapped.
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]));

  function showMonth(next: Month) {
    setPastMonth(next === thisMonth ? undefined : next);
    closeSheet();
  }

  return (
    <>
      <ReportScreen
        view={view}
        thisMonth={thisMonth}
        lastActiveMonth={report.lastActiveMonth}
        categories={categories}
        exporting={exporting}
        onMenu={navigation.openDrawer}
        onShowMonth={showMonth}
        onChooseMonth={() => setSheet('months')}
        onOpenBreakdown={setSheet}
        onOpenBudget={categoryId =>
          navigation.navigate('Budgets', {section: 'budgets', categoryId})
        }
        onOpenWishList={() => navigation.navigate('WishList')}
        onExport={() => exportReport(view)}
      />
      {sheet === 'months' && (
        <MonthSheet
          month={month}
          thisMonth={thisMonth}
          years={selectReportYears(store.getState(), month)}
          decisionsIn={other => selectDecisionCount(store.getState(), other)}
          onChoose={showMonth}
          onClose={closeSheet}
        />
      )}
      {typeof sheet === 'object' && (
        <BreakdownSheet
          breakdown={sheet}
          onOpenItem={itemId => navigation.navigate('ItemDetail', {itemId})}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
