import { formatMoneyBrief } from '@bilty/domain/money.js';
import { ENQUIRY_STATUSES, isOpen } from '@bilty/domain/statuses.js';
import { memo } from 'react';
import { View } from 'react-native';
import {
  Card,
  ContactButtons,
  customerLabel,
  dotted,
  Icon,
  routeLabel,
  StatusPill,
  Text,
  Touch,
} from '../../components';
import { colors } from '../../constants/theme';
import styles from '../../styles/EnquiryCardStyles';
import { moveOf, numberOf, standingOf } from './wording';

/** `selected` is a boolean while several are being chosen, and undefined otherwise. */
export const EnquiryCard = memo(function EnquiryCard({ enquiry, assignee, now, selected, onOpen, onToggle }) {
  const selecting = selected !== undefined;
  const standing = standingOf(enquiry, now);
  const route = routeLabel(enquiry);
  const toggle = isOpen(enquiry) ? () => onToggle(enquiry.id) : undefined;
  const press = selecting
    ? { role: 'checkbox', 'aria-checked': selected, disabled: !toggle, onPress: toggle }
    : { onPress: () => onOpen(enquiry.id), onLongPress: toggle };

  return (
    <Card style={[styles.card, selected && styles.selected]}>
      <Touch style={styles.main} {...press}>
        <View style={styles.head}>
          {selecting && (
            <Icon
              name={selected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={selected ? colors.action : colors.muted}
            />
          )}
          <View style={styles.grow}>
            <Text variant="heading" numberOfLines={2}>
              {customerLabel(enquiry)}
            </Text>
            <Text variant="caption">{dotted(numberOf(enquiry), enquiry.source, assignee)}</Text>
          </View>
          <StatusPill table={ENQUIRY_STATUSES} status={enquiry.status} />
        </View>
        {route || enquiry.goodsType || enquiry.moveDate || enquiry.quotedTotal ? (
          <View>
            {route ? <Text variant="strong">{route}</Text> : null}
            <Text variant="caption">
              {dotted(moveOf(enquiry, now), enquiry.quotedTotal && formatMoneyBrief(enquiry.quotedTotal))}
            </Text>
          </View>
        ) : null}
      </Touch>
      <View style={styles.foot}>
        <Text variant="label" tone={standing.tone} style={styles.grow}>
          {standing.text}
        </Text>
        {selecting ? null : <ContactButtons record={enquiry} />}
      </View>
    </Card>
  );
});
