import { dayOf, formatDay, formatWhen } from '@bilty/domain/days.js';
import { formatMoneyBrief } from '@bilty/domain/money.js';
import { formatPhone } from '@bilty/domain/phone.js';
import * as statuses from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useNow } from '../services/reads';
import styles from '../styles/RecordRowStyles';
import { Card } from './Card';
import { Pill } from './Pill';
import { Row } from './Row';
import { Text } from './Text';
import { useFit } from './useFit';
import { counted, customerLabel, customerName, dotted, routeLabel } from './words';

const money = (paise) => (Number.isInteger(paise) ? formatMoneyBrief(paise) : null);

/** For each resource: the screen that opens it, its tile, and what its row says. */
const KINDS = {
  customers: {
    route: 'CustomerDetail',
    icon: 'person-outline',
    tone: 'green',
    describe: (r) => ({
      name: customerName(r),
      detail: r.name ? formatPhone(r.phone) : 'No name yet',
    }),
  },
  enquiries: {
    route: 'EnquiryDetail',
    icon: 'chatbubbles-outline',
    tone: 'blue',
    describe: (r, { day }) => ({
      name: r.number ?? 'Number pending',
      detail: dotted(routeLabel(r), r.goodsType, day(r.moveDate)),
      amount: money(r.quotedTotal),
      badge: statuses.ENQUIRY_STATUSES[r.status],
    }),
  },
  scheduleItems: {
    route: 'ScheduleItem',
    icon: 'calendar-outline',
    tone: 'amber',
    describe: (r, { now }) => ({
      name: statuses.SCHEDULE_TYPES[r.type],
      detail: dotted(formatWhen(r.at, now), routeLabel(r)),
      badge: r.done && (r.dropped ? { label: 'Dropped', tone: 'slate' } : { label: 'Done', tone: 'green' }),
    }),
  },
  quotations: {
    route: 'QuotationEditor',
    icon: 'document-text-outline',
    tone: 'purple',
    describe: (r, { day, now }) => ({
      name: r.number ?? 'Quotation',
      detail: r.validUntil && `Valid until ${day(r.validUntil)}`,
      amount: money(r.total),
      badge: statuses.QUOTATION_STATUSES[statuses.quotationStatus(r, dayOf(now))],
    }),
  },
  jobs: {
    route: 'JobDetail',
    icon: 'cube-outline',
    tone: 'green',
    describe: (r, { day }) => ({
      name: routeLabel(r) ?? 'Job',
      detail: r.pickupDate ? `Pickup ${day(r.pickupDate)}` : 'Pickup date not set',
      amount: money(r.agreedAmount),
      badge: statuses.JOB_STATUSES[r.status],
    }),
  },
  bilties: {
    route: 'BiltyForm',
    icon: 'reader-outline',
    tone: 'blue',
    describe: (r, { day }) => ({
      name: r.number ?? 'Bilty',
      detail: dotted(r.vehicleNo, statuses.PAY_BASES[r.payBasis], day(r.issuedDay)),
      amount: money(r.freight),
      badge: statuses.BILTY_STATUSES[r.status],
    }),
  },
  packingSlips: {
    route: 'PackingSlip',
    icon: 'list-outline',
    tone: 'amber',
    describe: (r) => ({
      name: 'Packing slip',
      detail: counted(new Set(r.items.map((item) => item.boxNo)).size, 'box', 'boxes'),
    }),
  },
  carReports: {
    route: 'CarReport',
    icon: 'car-outline',
    tone: 'purple',
    describe: (r) => ({
      name: 'Car condition report',
      detail: dotted(r.make, r.regNo, counted(r.photoKeys.length, 'photo')),
      badge: r.signatureKey && { label: 'Signed', tone: 'green' },
    }),
  },
  invoices: {
    route: 'InvoiceEditor',
    icon: 'receipt-outline',
    tone: 'amber',
    describe: (r, { day, now }) => {
      const unpaid = statuses.UNPAID_STATUSES.includes(r.status);
      return {
        name: r.number ?? 'Invoice',
        detail: day(r.issuedDay),
        amount: money(r.total),
        badge: statuses.INVOICE_STATUSES[r.status],
        due: unpaid && dotted(`Balance due ${money(r.balance)}`, r.dueDate < dayOf(now) && 'overdue'),
      };
    },
  },
  receipts: {
    route: 'ReceiptForm',
    icon: 'cash-outline',
    tone: 'green',
    describe: (r, { day }) => ({
      name: r.number,
      detail: dotted(statuses.PAYMENT_MODES[r.mode], day(r.date)),
      amount: money(r.amount),
      badge: statuses.RECEIPT_STATUSES[r.status],
    }),
  },
};

export const openRecord = (navigation, resource, record) =>
  navigation.navigate(KINDS[resource].route, { id: record.id });

/**
 * A list card led by the customer, or with `linked` a bare row led by the document, for a `<Card rows>`.
 * `plain` leaves out its tile.
 */
export const RecordRow = memo(function RecordRow({ resource, record, linked, plain, onPress }) {
  const navigation = useNavigation();
  const now = useNow();
  const { cramped } = useFit();
  const { icon, tone, describe } = KINDS[resource];
  const day = (value) => value && formatDay(value, dayOf(now));
  const { name, detail, amount, badge, due } = describe(record, { day, now });
  const ledByCustomer = !linked && resource !== 'customers';

  const row = (
    <Row
      icon={ledByCustomer || plain ? undefined : icon}
      tone={tone}
      title={ledByCustomer ? customerLabel(record) : name}
      subtitle={dotted(ledByCustomer && name, detail, record.pending && 'Not sent yet')}
      onPress={onPress ?? (() => openRecord(navigation, resource, record))}
      trailing={
        badge || amount ? (
          <View style={cramped ? styles.under : styles.trailing}>
            {badge ? <Pill label={badge.label} tone={badge.tone} /> : null}
            {amount ? <Text variant="strong">{amount}</Text> : null}
          </View>
        ) : undefined
      }
    >
      {due ? (
        <Text variant="label" tone="red">
          {due}
        </Text>
      ) : null}
    </Row>
  );
  return linked ? row : <Card rows>{row}</Card>;
});
