import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {reportDocument} from '../components/report/pdf/document';
import type {ReportView} from '../components/report/view';
import {useFormat} from './useFormat';
import {useToast} from './useOverlays';
import {useServices} from './useServices';

/** Prints a report and offers it in the share sheet. */
export function useReportExport() {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const {pdf, share} = useServices();
  const [exporting, setExporting] = useState(false);
  // A second tap can arrive before the button has been drawn as busy.
  const started = useRef(false);

  async function exportReport(view: ReportView) {
    if (started.current) {
      return;
    }
    started.current = true;
    setExporting(true);
    const name = `Afterwant-report-${view.month}`;
    try {
      const uri = await pdf.render(reportDocument(view, {t, format}), name);
      // Not awaited: the wait ends when the sheet opens, not when it closes.
      share
        .open({uri, name: `${name}.pdf`, mimeType: 'application/pdf'})
        .catch(() =>
          toast({tone: 'error', message: t('report.pdf.shareFailed')}),
        );
    } catch {
      toast({tone: 'error', message: t('report.pdf.renderFailed')});
    } finally {
      started.current = false;
      setExporting(false);
    }
  }

  return {exporting, exportReport};
}
