import { rangeProblem } from '@bilty/domain/ranges.js';
import { useState } from 'react';
import { useAnswer } from '../../services/reads';
import { PAGE_ROWS } from './ReportTable';

/**
 * A report's answer for `scope`. Its `view` changes the grouping, and the order and page of the main table,
 * all of which a new scope resets.
 */
export function useReport(type, scope) {
  const scopeKey = JSON.stringify(scope);
  const [turned, setTurned] = useState(null);
  const { choices, offset, shown } = turned?.scopeKey === scopeKey ? turned : {};
  const problem = scope.from && scope.to ? rangeProblem(scope) : null;
  const query = { ...scope, ...choices };
  const answer = useAnswer(`/reports/${type}`, { ...query, offset, limit: PAGE_ROWS }, { enabled: !problem });
  // The last page stays until the next one comes, or the screen would jump to its top.
  const awaited = Boolean(shown) && !answer.data && (!answer.error || Boolean(answer.error.temporary));
  const report = problem ? undefined : awaited ? shown : answer.data;
  const turn = (changes, first) =>
    setTurned({ scopeKey, shown: report, choices: { ...choices, ...changes }, offset: first });

  return {
    result: { ...answer, data: report },
    errors: problem ?? answer.error?.fields,
    query,
    view: {
      loading: awaited && !answer.error,
      failure: awaited ? answer.error?.message : undefined,
      showPage: (first) => turn({}, first),
      regroup: (group) => turn({ group }, offset),
      sortBy(key) {
        const reversed = report.sort?.direction === 'asc' ? 'desc' : 'asc';
        turn({ sort: key, direction: report.sort?.key === key ? reversed : undefined });
      },
    },
  };
}
