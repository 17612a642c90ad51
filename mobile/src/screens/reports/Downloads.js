import { groupDigits } from '@bilty/domain/money.js';
import { MAX_ROWS } from '@bilty/domain/reports/catalogue.js';
import { Columns, confirm, OnlineButton } from '../../components';
import { useSession } from '../../context/SessionContext';
import { shareFile } from '../../device/files';
import { sharePdf } from '../../device/print';
import { logoOf } from '../../documents';
import { reportName, reportPage } from '../../documents/report';
import { useAction } from '../../hooks';
import { download, send } from '../../services/online';

/**
 * Both files are asked for afresh, with every row, in the order on screen. The PDF holds every table, and
 * the CSV the one on show: `summary`, or else the main one.
 */
export function Downloads({ report, summary, query }) {
  const { business } = useSession();
  const path = `/reports/${report.type}`;

  const [saveCsv, savingCsv] = useAction(async (table) => {
    const { bytes } = await download(path, { ...query, format: 'csv', table: table?.key });
    await shareFile({ name: `${reportName(report, table)}.csv`, type: 'text/csv', content: bytes });
  });

  const [savePdf, savingPdf] = useAction(async () => {
    const whole =
      report.rowCount > MAX_ROWS ? report : await send('GET', path, { ...query, limit: MAX_ROWS });
    if (whole.rowCount <= MAX_ROWS)
      return sharePdf(reportPage(whole, { business, logo: await logoOf(business) }));
    const wantsCsv = await confirm({
      title: 'Too long for a PDF',
      message: `This report has ${groupDigits(whole.rowCount)} rows, and a PDF holds ${groupDigits(MAX_ROWS)}. Choose a shorter range, or take the CSV, which holds every row.`,
      action: 'Download CSV',
    });
    return wantsCsv && saveCsv();
  });

  return (
    <Columns>
      <OnlineButton
        variant="secondary"
        title="Download CSV"
        busy={savingCsv}
        onPress={() => saveCsv(summary)}
      />
      <OnlineButton
        title={report.type === 'statement' ? 'Share PDF' : 'Download PDF'}
        busy={savingPdf}
        onPress={savePdf}
      />
    </Columns>
  );
}
