import { Button, Facts, Notice, Screen } from '../../components';
import { InvoiceCard, paymentFacts } from './IssuedReceipt';
import { Summary } from './Summary';

const STATUSES = { unconfirmed: { label: 'Not confirmed', tone: 'amber' } };

/** A receipt that was sent and never answered. It stands in the form's place until the server says yes or no. */
export function UnconfirmedReceipt({ receipt, checking, onCheck }) {
  return (
    <Screen
      title="Money receipt"
      footer={<Button title="Check again" icon="refresh" busy={checking} onPress={onCheck} />}
    >
      <Notice icon="help-circle-outline">
        The server did not answer about this receipt. Check again before taking another: it will be recorded
        only once.
      </Notice>
      <Summary label="Amount" amount={receipt.amount} statuses={STATUSES} status="unconfirmed">
        <Facts items={paymentFacts(receipt)} />
      </Summary>
      <InvoiceCard invoiceId={receipt.invoiceId} />
    </Screen>
  );
}
