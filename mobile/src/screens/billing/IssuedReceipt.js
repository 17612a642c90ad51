import { dayOf, formatDay } from '@bilty/domain/days.js';
import { PAYMENT_MODES, RECEIPT_STATUSES } from '@bilty/domain/statuses.js';
import { Card, Facts, Notice, RecordRow } from '../../components';
import { LockedPaper } from '../../components/LockedPaper';
import { useSession } from '../../context/SessionContext';
import { useMembers, useRecord } from '../../services/reads';
import { Summary } from './Summary';
import { useWithdrawal } from './useWithdrawal';

export const paymentFacts = ({ mode, reference, date }) => [
  ['Paid by', PAYMENT_MODES[mode]],
  ['Reference', reference],
  ['Date', formatDay(date)],
];

export function InvoiceCard({ invoiceId }) {
  const { record } = useRecord('invoices', invoiceId);
  if (!record) return null;
  return (
    <Card rows title="Against invoice">
      <RecordRow linked resource="invoices" record={record} />
    </Card>
  );
}

export function IssuedReceipt({ receipt }) {
  const { isOwner } = useSession();
  const taker = useMembers().find((member) => member.id === receipt.createdBy);
  const cancelRow = useWithdrawal('receipts', receipt);
  const cancelled = receipt.status === 'cancelled';
  return (
    <LockedPaper
      resource="receipts"
      record={receipt}
      title={receipt.number}
      menu={[isOwner && !cancelled && cancelRow]}
    >
      {cancelled && (
        <Notice icon="ban-outline">
          Cancelled on {formatDay(dayOf(receipt.cancelledAt))}: {receipt.cancelReason}
        </Notice>
      )}
      <Summary label="Amount" amount={receipt.amount} statuses={RECEIPT_STATUSES} status={receipt.status}>
        <Facts items={[...paymentFacts(receipt), ['Taken by', taker?.name]]} />
      </Summary>
      <InvoiceCard invoiceId={receipt.invoiceId} />
    </LockedPaper>
  );
}
