import { rangeProblem } from '@bilty/domain/ranges.js';
import { useState } from 'react';
import { useAnswer } from '../../services/reads';
import { PAGE_ROWS } from './ReportTable';

/** A report's answer for `scope`, with the order and page of its main table, which a new scope resets. */
export function useReport(type, scope) {
  const scopeKey = JSON.stringify(scope);
  const [turned, setTurned] = useState(null);
  const { order, offset, shown } = turned?.scopeKey === scopeKey ? turned : {};
  const problem = scope.from && scope.to ? rangeProblem(scope) : null;
  const query = { ...scope, ...order };
  const answer = useAnswer(`/reports/${type}`, { ...query, offset, limit: PAGE_ROWS }, { enabled: !problem });
  // The last page stays until the next one comes, or the screen would jump to its top.
  const report = problem ? undefined : (answer.data ?? (answer.status === 'loading' ? shown : undefined));
  const turn = (view) => setTurned({ scopeKey, shown: report, order, ...view });

  return {
    result: { ...answer, data: report },
    errors: problem ?? answer.error?.fields,
    query,
    showPage: (first) => turn({ offset: first }),
    sortBy(key) {
      const reversed = report.sort?.direction === 'asc' ? 'desc' : 'asc';
      turn({ order: { sort: key, direction: report.sort?.key === key ? reversed : undefined } });
    },
  };
}
