import { ENQUIRY_STATUSES, isOpen } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  Card,
  Columns,
  dotted,
  IconButton,
  Inline,
  routeLabel,
  startCall,
  startMessage,
  StatusPill,
  Text,
} from '../../components';
import { useMembers, useNow } from '../../services/reads';
import styles from '../../styles/EnquiryDetailStyles';
import { firstNameIn, moveOf } from './wording';

function StageBar({ enquiry }) {
  const reached = {
    new: true,
    surveyed: enquiry.surveyedAt,
    quoted: enquiry.quotedAt,
    won: enquiry.status === 'won',
  };
  const stages = Object.keys(reached);
  const furthest = stages.findLastIndex((stage) => reached[stage]);
  return (
    <View role="img" aria-label={`Stage reached: ${ENQUIRY_STATUSES[stages[furthest]].label}`}>
      <Columns gap="xs">
        {stages.map((stage, index) => (
          <View
            key={stage}
            style={[
              styles.stage,
              index <= furthest && (enquiry.status === 'lost' ? styles.stopped : styles.reached),
            ]}
          />
        ))}
      </Columns>
    </View>
  );
}

export function Summary({ enquiry, children }) {
  const members = useMembers();
  const now = useNow();
  return (
    <Card>
      <Inline>
        <View style={styles.grow}>
          <Text variant="heading">{routeLabel(enquiry) ?? 'Route not known'}</Text>
          <Text variant="caption">
            {dotted(moveOf(enquiry, now), enquiry.source, firstNameIn(members, enquiry.assigneeId))}
          </Text>
        </View>
        <StatusPill table={ENQUIRY_STATUSES} status={enquiry.status} />
      </Inline>
      <StageBar enquiry={enquiry} />
      {children}
    </Card>
  );
}

export function QuickActions({ enquiry, onSchedule, onQuote }) {
  const navigation = useNavigation();
  return (
    <Columns gap="xs">
      <IconButton icon="call-outline" tone="blue" caption="Call" onPress={() => startCall(enquiry)} />
      <IconButton
        icon="logo-whatsapp"
        tone="green"
        caption="WhatsApp"
        onPress={() => startMessage(enquiry)}
      />
      {enquiry.status !== 'lost' && (
        <IconButton icon="calendar-outline" tone="amber" caption="Schedule" onPress={onSchedule} />
      )}
      {isOpen(enquiry) ? (
        <IconButton icon="document-text-outline" tone="purple" caption="Quote" onPress={onQuote} />
      ) : (
        <IconButton
          icon="person-outline"
          tone="slate"
          caption="Customer"
          onPress={() => navigation.navigate('CustomerDetail', { id: enquiry.customerId })}
        />
      )}
    </Columns>
  );
}
