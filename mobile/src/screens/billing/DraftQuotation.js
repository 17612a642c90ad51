import {
  chargesOf,
  chargesProblem,
  ignoringBlankLines,
  STANDARD_CHARGES,
  unpricedLine,
  usualCharges,
} from '@bilty/domain/charges.js';
import { addDays, dayOf } from '@bilty/domain/days.js';
import { QUOTATION_VALID_DAYS } from '@bilty/domain/defaults.js';
import { quotationIssueProblem, quotation as schemas } from '@bilty/domain/schemas/billing.js';
import { View } from 'react-native';
import { Card, customerLabel, DateField, Notice, Screen, Stack, TextField } from '../../components';
import { DraftFooter } from '../../components/DraftFooter';
import { usePriceGuide } from '../../components/PriceGuide';
import { useFit } from '../../components/useFit';
import { useSession } from '../../context/SessionContext';
import { shareDocument } from '../../documents';
import { useAction } from '../../hooks';
import { usePaperForm } from '../../hooks/usePaperForm';
import { useNow, useRecord } from '../../services/reads';
import styles from '../../styles/DraftQuotationStyles';
import { ChargeLines } from './ChargeLines';
import { MoveBrief } from './MoveBrief';
import { RunningTotal, Totals } from './Totals';

const schema = ignoringBlankLines(schemas.patch);

const valuesOf = (saved) => ({ ...chargesOf(saved), notes: saved.notes, validUntil: saved.validUntil });

const STANDARD_START = {
  title: 'Start from standard charges',
  icon: 'list-outline',
  charges: { items: STANDARD_CHARGES.map((desc) => unpricedLine(desc)) },
};

function useLastLikeIt(enquiry) {
  const { record } = useRecord('quotations', usePriceGuide(enquiry.id)?.lastQuotationId);
  if (!record) return null;
  // The discount and the tax were that customer's own, so only the lines carry over.
  return {
    title: 'Copy the last one like it',
    icon: 'copy-outline',
    charges: { items: record.items },
  };
}

/** `record` is the saved draft, if there is one; `original` is the quotation that a new one revises. */
export function DraftQuotation({ record, original, enquiry }) {
  const { business } = useSession();
  const today = dayOf(useNow());
  const { roomy } = useFit();
  const lastLikeIt = useLastLikeIt(enquiry);
  const paper = usePaperForm({
    resource: 'quotations',
    schema,
    check: chargesProblem,
    parent: { enquiryId: enquiry.id },
    origin: original?.id,
    record,
    valuesOf,
    blank: {
      ...(original ? valuesOf(original) : usualCharges(business)),
      validUntil: addDays(today, QUOTATION_VALID_DAYS),
    },
  });

  const [share, sharing] = useAction(
    async () => {
      const sent = await paper.issue((draft) => quotationIssueProblem(draft, today));
      if (sent) await shareDocument('quotations', sent);
    },
    { failed: 'The quotation was not shared' },
  );

  return (
    <Screen
      title="Draft quotation"
      subtitle={customerLabel(enquiry)}
      menu={[paper.deleteRow]}
      form={paper.form}
      footer={
        <DraftFooter paper={paper} title="Share" icon="share-social-outline" busy={sharing} onPress={share}>
          <RunningTotal />
        </DraftFooter>
      }
    >
      <Stack style={roomy && styles.sideBySide}>
        <View style={roomy && styles.brief}>
          <MoveBrief enquiry={enquiry} roomy={roomy} />
        </View>
        <Stack style={roomy && styles.editor}>
          <ChargeLines starts={[lastLikeIt, STANDARD_START]} />
          <Totals resource="quotations" />
          <Card>
            <DateField name="validUntil" label="Valid until" min={today} />
            <TextField name="notes" label="Notes for the customer" multiline />
          </Card>
          <Notice tone="blue">
            Once shared, it has a number and cannot be changed.
            {enquiry.quoteValidUntil ? ' It replaces the one sent earlier.' : ''}
          </Notice>
        </Stack>
      </Stack>
    </Screen>
  );
}
