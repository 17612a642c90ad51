import { previewDocument, shareDocument } from '../documents';
import { useAction } from '../hooks/useAction';
import { Button } from './Button';

/** `recordToPrint` gives the record, saving it first if need be, or null when there is none to print. */
function PdfButton({ output, resource, recordToPrint, ...button }) {
  const [run, busy] = useAction(async () => {
    const record = await recordToPrint();
    if (record) await output(resource, record);
  });
  return <Button busy={busy} onPress={run} {...button} />;
}

export function PreviewButton(props) {
  return <PdfButton title="Preview" variant="secondary" output={previewDocument} {...props} />;
}

export function ShareButton(props) {
  return <PdfButton title="Share PDF" output={shareDocument} {...props} />;
}
