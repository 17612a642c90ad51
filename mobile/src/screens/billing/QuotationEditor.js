import { Loaded } from '../../components';
import { useRecord } from '../../services/reads';
import { DraftQuotation } from './DraftQuotation';
import { SentQuotation } from './SentQuotation';

export function QuotationEditor({ route }) {
  const { id, enquiryId, copyOf } = route.params;
  const quotation = useRecord('quotations', id);
  const original = useRecord('quotations', !id && copyOf);
  const enquiry = useRecord('enquiries', enquiryId ?? (quotation.record ?? original.record)?.enquiryId);
  const { record } = quotation;
  if (record?.number) return <SentQuotation quotation={record} enquiry={enquiry.record} />;

  const source = id ? quotation : copyOf && original;
  const awaited = source && !source.record ? source : enquiry;
  return (
    <Loaded result={awaited} title="Quotation">
      {() => <DraftQuotation record={record} original={original.record} enquiry={enquiry.record} />}
    </Loaded>
  );
}
