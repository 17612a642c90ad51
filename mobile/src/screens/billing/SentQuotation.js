import { dayOf, formatDay } from '@bilty/domain/days.js';
import { isOpen, QUOTATION_STATUSES, quotationStatus } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Columns, Facts, Notice, OnlineButton, RecordRow, routeLabel } from '../../components';
import { LockedPaper } from '../../components/LockedPaper';
import { useList, useNow } from '../../services/reads';
import { Summary } from './Summary';
import { IssuedCharges } from './Totals';
import { useQuotationDecision } from './useQuotationDecision';

const NOT_ON_OFFER = {
  expired: 'It has expired and cannot be accepted.',
  replaced: 'A newer quotation has replaced this one.',
};

function Decision({ quotation }) {
  const { accept, reject, accepting, rejecting } = useQuotationDecision(quotation);
  return (
    <Columns>
      <OnlineButton variant="danger" title="Reject" busy={rejecting} onPress={reject} />
      <OnlineButton title="Accept" busy={accepting} onPress={accept} />
    </Columns>
  );
}

function BookedJob({ quotation }) {
  const { items } = useList('jobs', { enquiryId: quotation.enquiryId });
  const job = items.find(({ quotationId }) => quotationId === quotation.id);
  if (!job) return null;
  return (
    <Card rows title="Job">
      <RecordRow linked resource="jobs" record={job} />
    </Card>
  );
}

/** `enquiry` may be missing: a quotation can be read and shared without it. */
export function SentQuotation({ quotation, enquiry }) {
  const navigation = useNavigation();
  const status = quotationStatus(quotation, dayOf(useNow()));
  const open = Boolean(enquiry) && isOpen(enquiry);
  const onOffer = open && status === 'sent';
  const revise = {
    title: 'Revise',
    icon: 'create-outline',
    onPress: () => navigation.replace('QuotationEditor', { enquiryId: enquiry.id, copyOf: quotation.id }),
  };
  const warning =
    enquiry?.status === 'lost' ? 'The enquiry is lost. Reopen it to offer this again.' : NOT_ON_OFFER[status];

  return (
    <LockedPaper
      resource="quotations"
      record={quotation}
      title={quotation.number}
      nextStep={onOffer ? <Decision quotation={quotation} /> : open && <Button {...revise} />}
    >
      {warning ? <Notice>{warning}</Notice> : null}
      <Summary label="Quoted" amount={quotation.total} statuses={QUOTATION_STATUSES} status={status}>
        <Facts
          items={[
            ['Move', routeLabel(quotation.frozen?.move ?? {})],
            ['Sent', formatDay(quotation.issuedDay)],
            ['Valid until', formatDay(quotation.validUntil)],
          ]}
        />
        {onOffer && <Button small variant="secondary" {...revise} />}
      </Summary>
      {status === 'accepted' && <BookedJob quotation={quotation} />}
      <IssuedCharges resource="quotations" document={quotation} />
    </LockedPaper>
  );
}
