import { formatMoneyBrief } from '@bilty/domain/money.js';
import { ENDPOINTS } from '../constants/endpoints';
import { useAnswer, useRecord } from '../services/reads';
import styles from '../styles/PriceGuideStyles';
import { Text } from './Text';

/** `{count, low, high, lastQuotationId}` for an enquiry, or undefined while it is not known. */
export function usePriceGuide(enquiryId) {
  const { record } = useRecord('enquiries', enquiryId);
  // The server cannot compare an enquiry that has not reached it, or that lacks a route or goods.
  const enabled = Boolean(record?.number && record.route && record.goodsType);
  const { data } = useAnswer(ENDPOINTS.priceGuide(enquiryId), {}, { enabled });
  return enabled ? data : undefined;
}

export function PriceGuide({ enquiryId }) {
  const guide = usePriceGuide(enquiryId);
  if (!guide?.count) return null;
  const { count, low, high } = guide;
  return (
    <Text variant="caption" style={styles.guide}>
      Your last {count === 1 ? 'won move' : `${count} won moves`} like this:{' '}
      <Text variant="label" style={styles.range}>
        {[...new Set([low, high])].map(formatMoneyBrief).join('–')}
      </Text>{' '}
      before GST
    </Text>
  );
}
