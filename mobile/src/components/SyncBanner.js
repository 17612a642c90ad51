import { dayOf, formatTime, formatWhen } from '@bilty/domain/days.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { tones } from '../constants/theme';
import { useSession } from '../context/SessionContext';
import { useSync } from '../context/SyncContext';
import { useNow } from '../services/reads';
import styles from '../styles/SyncBannerStyles';
import { Text } from './Text';
import { Touch } from './Touch';
import { counted } from './words';

const SLOW_SEND_MS = 2500;

function Banner({ tone, message, opens = 'PendingChanges', children }) {
  const navigation = useNavigation();
  return (
    <Touch onPress={() => navigation.navigate(opens)} style={styles.target}>
      <View aria-live="polite" style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
        <Text variant="label" tone={tone} center>
          {message}
        </Text>
        {children}
      </View>
    </Touch>
  );
}

function AsOf({ time }) {
  const now = useNow();
  return (
    <Text variant="small" tone="amber">
      as of {dayOf(time) === dayOf(now) ? formatTime(time) : formatWhen(time, now)}
    </Text>
  );
}

/** Most changes are sent at once, and a banner for those would only make the page jump. */
function SlowSend({ count }) {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_SEND_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow ? <Banner tone="blue" message={`Sending ${counted(count, 'change')}…`} /> : null;
}

export function SyncBanner() {
  const { status, business, isOwner } = useSession();
  const route = useRoute();
  const { online, pendingCount, parkedCount, syncedAt } = useSync();
  if (status !== 'ready' || route.name === 'PendingChanges') return null;
  return (
    <>
      {isOwner && business.numbersConfirmed === false && route.name !== 'BusinessProfile' && (
        <Banner tone="amber" message="Confirm your next document numbers" opens="BusinessProfile" />
      )}
      {parkedCount > 0 && (
        <Banner tone="red" message={`${counted(parkedCount, 'change needs', 'changes need')} attention`} />
      )}
      {!online && (
        <Banner
          tone="amber"
          message={pendingCount ? `Offline – ${counted(pendingCount, 'change')} pending` : 'Offline'}
        >
          {syncedAt ? <AsOf time={syncedAt} /> : null}
        </Banner>
      )}
      {online && pendingCount > 0 && <SlowSend count={pendingCount} />}
    </>
  );
}
