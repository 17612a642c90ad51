import { useState } from 'react';
import { Loaded } from '../../components';
import { RecordPicker } from '../../components/RecordPicker';
import { useAction } from '../../hooks';
import { removeDraft } from '../../services/drafts';
import { confirmReceipt, useUnconfirmedReceipt } from '../../services/online';
import { useRecord } from '../../services/reads';
import { IssuedReceipt } from './IssuedReceipt';
import { NewReceipt, receiptDraftKey } from './NewReceipt';
import { UnconfirmedReceipt } from './UnconfirmedReceipt';

export function ReceiptForm({ route, navigation }) {
  const { id, invoiceId } = route.params ?? {};
  const receipt = useRecord('receipts', id);
  const invoice = useRecord('invoices', invoiceId);
  const unconfirmed = useUnconfirmedReceipt();
  // Held until the check is over, so that the form never shows between the answer and the receipt.
  const [beingChecked, setBeingChecked] = useState(null);
  const show = (issued) => navigation.setParams({ id: issued.id });

  const [check, checking] = useAction(
    async () => {
      setBeingChecked(unconfirmed);
      const issued = await confirmReceipt();
      if (!issued) return;
      show(issued);
      await removeDraft(receiptDraftKey(issued.invoiceId));
    },
    { failed: 'The receipt is not confirmed' },
  );

  if (id) {
    return (
      <Loaded result={receipt} title="Money receipt">
        {(record) => <IssuedReceipt receipt={record} />}
      </Loaded>
    );
  }
  const inDoubt = unconfirmed ?? (checking && beingChecked);
  if (inDoubt) return <UnconfirmedReceipt receipt={inDoubt} checking={checking} onCheck={check} />;
  if (invoiceId) {
    return (
      <Loaded result={invoice} title="Money receipt">
        {(record) => (
          <NewReceipt
            key={record.id}
            invoice={record}
            onIssued={show}
            onChangeInvoice={() => navigation.setParams({ invoiceId: undefined })}
          />
        )}
      </Loaded>
    );
  }
  return (
    <RecordPicker
      resource="invoices"
      title="Money receipt"
      onChoose={(chosen) => navigation.setParams({ invoiceId: chosen.id })}
    />
  );
}
