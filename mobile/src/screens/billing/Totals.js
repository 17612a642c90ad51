import { readableCharges } from '@bilty/domain/charges.js';
import { formatMoney } from '@bilty/domain/money.js';
import { derivedFields } from '@bilty/domain/new-records.js';
import { lineAmount, quotationTotals, totalsProblem } from '@bilty/domain/totals.js';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  Card,
  Columns,
  Divider,
  Facts,
  MoneyField,
  NumberField,
  Row,
  SwitchField,
  Text,
} from '../../components';
import { BAR_TEXT } from '../../constants/theme';
import { useSession } from '../../context/SessionContext';
import { invoiceSums, quotationSums, reverseChargeNote } from '../../documents/sums';
import { lineWorking } from './ChargeLines';

const SUMS = { quotations: quotationSums, invoices: invoiceSums };

function Sums({ resource, document, business }) {
  const rows = SUMS[resource](document, business).map(([label, paise]) => [label, formatMoney(paise)]);
  return (
    <>
      <Divider />
      <Facts items={[...rows, ['Total', formatMoney(document.total), { strong: true }]]} />
      {document.reverseCharge && <Text variant="caption">{reverseChargeNote(document)}</Text>}
    </>
  );
}

/** An editor's discount and tax, with the sums as they stand. */
export function Totals({ resource }) {
  const { business } = useSession();
  const { getFieldState, trigger } = useFormContext();
  const charges = readableCharges(useWatch());
  const totals = derivedFields(resource, charges, business);

  // A discount that was too large becomes right when the lines grow, without being touched.
  useEffect(() => {
    if (getFieldState('discount').error) trigger('discount');
  }, [totals.subtotal, getFieldState, trigger]);

  return (
    <Card>
      <Columns>
        <MoneyField name="discount" label="Discount" blank={0} warning={totalsProblem(charges)?.discount} />
        <NumberField name="taxPct" label="GST" suffix="%" blank={0} selectTextOnFocus />
      </Columns>
      <SwitchField name="reverseCharge" label="Reverse charge" hint="The customer pays the GST directly" />
      <Sums resource={resource} document={{ ...charges, ...totals }} business={business} />
    </Card>
  );
}

/** The total, for an editor's footer, where it stays in sight above the keyboard. */
export function RunningTotal() {
  const total = formatMoney(quotationTotals(readableCharges(useWatch())).total);
  return (
    <View accessible role="status" aria-label={`Total ${total}`}>
      <Text {...BAR_TEXT} variant="caption">
        Total
      </Text>
      <Text {...BAR_TEXT} variant={total.length > 10 ? 'heading' : 'figure'}>
        {total}
      </Text>
    </View>
  );
}

/** The lines, sums and notes of a document that has been issued. */
export function IssuedCharges({ resource, document }) {
  const { business } = useSession();
  return (
    <Card title="Charges">
      <View>
        {document.items.map((line, index) => (
          <Row
            key={index}
            title={line.desc}
            subtitle={line.qty !== 1 && lineWorking(line)}
            trailing={<Text>{formatMoney(lineAmount(line))}</Text>}
          />
        ))}
      </View>
      <Sums resource={resource} document={document} business={document.frozen?.business ?? business} />
      {document.notes ? <Text variant="caption">{document.notes}</Text> : null}
    </Card>
  );
}
