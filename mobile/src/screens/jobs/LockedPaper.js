import { Columns, customerLabel, Notice, Screen } from '../../components';
import { PreviewButton, ShareButton } from './PdfButtons';

/** The screen of a paper that can be read and shared but no longer changed; `why` says so. */
export function LockedPaper({ resource, record, title, why, children }) {
  const printing = { resource, recordToPrint: () => record };
  return (
    <Screen
      title={title}
      subtitle={customerLabel(record)}
      footer={
        <Columns>
          <PreviewButton {...printing} />
          <ShareButton {...printing} />
        </Columns>
      }
    >
      <Notice tone="green" icon="lock-closed-outline">
        {why}
      </Notice>
      {children}
    </Screen>
  );
}
