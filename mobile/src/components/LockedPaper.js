import { Columns } from './Layout';
import { Notice } from './Notice';
import { PreviewButton, ShareButton } from './PdfButtons';
import { Screen } from './Screen';
import { customerLabel } from './words';

/**
 * The screen of a paper that can be read and shared but no longer changed; `why` says so. Sharing is
 * its main action unless it has a `nextStep`.
 */
export function LockedPaper({ resource, record, title, why, menu, nextStep, children }) {
  const printing = {
    resource,
    recordToPrint: () => record,
    ...(nextStep && { small: true, variant: 'secondary' }),
  };
  return (
    <Screen
      title={title}
      subtitle={customerLabel(record)}
      menu={menu}
      footer={
        <>
          <Columns>
            <PreviewButton {...printing} />
            <ShareButton {...printing} />
          </Columns>
          {nextStep}
        </>
      }
    >
      {why ? (
        <Notice tone="green" icon="lock-closed-outline">
          {why}
        </Notice>
      ) : null}
      {children}
    </Screen>
  );
}
