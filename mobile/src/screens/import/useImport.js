import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from '@bilty/domain/import/columns.js';
import { RESOURCES } from '@bilty/domain/resources.js';
import { useState } from 'react';
import { ENDPOINTS } from '../../constants/endpoints';
import { pickSheet } from '../../device/sheetPicker';
import { useAction } from '../../hooks';
import { send, upload } from '../../services/online';

const ROWS_SHOWN = 100;
const COUNT_EVERY_MS = 700;

const countOnServer = async () => (await send('GET', RESOURCES.enquiries.path, { limit: 1 })).total;

/** Batches are saved one by one, so the growing count of enquiries is the import's progress. */
async function watchCount(onAdded) {
  const before = await countOnServer();
  // A missed count only leaves the bar where it was.
  const timer = setInterval(
    () =>
      countOnServer().then(
        (count) => onAdded(count - before),
        () => {},
      ),
    COUNT_EVERY_MS,
  );
  return () => clearInterval(timer);
}

const toParams = ({ columns = {}, ...choices }) => ({
  ...choices,
  columns:
    Object.entries(columns)
      .map((pair) => pair.join(':'))
      .join(',') || undefined,
  limit: ROWS_SHOWN,
});

/** An import from picking the file to its result. `choices` are those that the preview offers. */
export function useImport() {
  const [state, setState] = useState({ choices: {} });
  const [progress, setProgress] = useState({});
  const update = (changes) => setState((current) => ({ ...current, ...changes }));

  async function post(file, choices, dryRun) {
    const onProgress = (sent) => setProgress((current) => ({ ...current, sent }));
    return upload(ENDPOINTS.enquiryImport, file, { params: { ...toParams(choices), dryRun }, onProgress });
  }

  async function work(step, job) {
    setProgress({ sent: 0, added: 0 });
    update({ step, error: null });
    try {
      update({ ...(await job()), step: null });
    } catch (error) {
      update({ error, step: null, ...(step === 'reading' && { preview: null }) });
    }
  }

  function preview(file, choices) {
    update({ choices });
    return work('reading', async () => {
      if (file.size > MAX_IMPORT_BYTES) throw new Error(FILE_TOO_LARGE);
      return { preview: await post(file, choices, true) };
    });
  }

  const [pick] = useAction(async () => {
    const file = await pickSheet();
    if (!file) return;
    setState({ file, choices: {} });
    await preview(file, {});
  });

  const [start] = useAction(() =>
    work('importing', async () => {
      const stopWatching = await watchCount((added) => setProgress((current) => ({ ...current, added })));
      return { result: await post(state.file, state.choices, false).finally(stopWatching) };
    }),
  );

  return {
    ...state,
    progress,
    pick,
    start,
    /** A choice that changes how rows are read needs the file read again. */
    reread: (changes) => preview(state.file, { ...state.choices, ...changes }),
    choose: (changes) => update({ choices: { ...state.choices, ...changes } }),
  };
}
