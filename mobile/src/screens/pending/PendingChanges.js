import { formatWhen } from '@bilty/domain/days.js';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useSync } from '../../context/SyncContext';
import { blockedIn } from '../../services/core/queue-rules';
import { useNow, usePendingChanges } from '../../services/reads';
import { ChangeRow } from './ChangeRow';
import { ParkedChange } from './ParkedChange';

const SECTIONS = { parked: 'Needs your attention', held: 'Waiting for the above', queued: 'To be sent' };

function useRows(changes) {
  return useMemo(() => {
    const blocked = new Set(blockedIn(changes));
    const standingOf = (change) => (change.problem ? 'parked' : blocked.has(change) ? 'held' : 'queued');
    return Object.keys(SECTIONS).flatMap((standing) =>
      changes
        .filter((change) => standingOf(change) === standing)
        .map((change) => ({ id: change.slot, change, standing })),
    );
  }, [changes]);
}

function SendNow() {
  const { syncNow } = useSync();
  const [busy, setBusy] = useState(false);
  async function send() {
    setBusy(true);
    await syncNow();
    setBusy(false);
  }
  return <Button title="Send now" icon="cloud-upload-outline" busy={busy} onPress={send} />;
}

export function PendingChanges() {
  const changes = usePendingChanges();
  const rows = useRows(changes);
  const { online, syncedAt, syncNow } = useSync();
  const now = useNow();

  function renderItem({ change, standing }) {
    if (standing === 'parked') return <ParkedChange change={change} changes={changes} />;
    return (
      <Card rows>
        <ChangeRow
          change={change}
          trailing={<Pill label={standing === 'held' ? 'Waiting' : 'Pending'} tone="amber" />}
        />
      </Card>
    );
  }

  return (
    <Screen
      title="Pending changes"
      subtitle={syncedAt ? `Last synced: ${formatWhen(syncedAt, now)}` : undefined}
      scroll={false}
      footer={rows.some(({ standing }) => standing === 'queued') && <SendNow />}
    >
      <List
        list={{ items: rows, status: 'ready', refresh: syncNow }}
        renderItem={renderItem}
        sectionOf={({ standing }) => SECTIONS[standing]}
        header={
          !online && (
            <Notice icon="cloud-offline-outline">
              You are offline. Your work is saved on this phone and is sent when the signal is back.
            </Notice>
          )
        }
        empty={{ icon: 'cloud-done-outline', tone: 'green', message: 'Everything has been sent.' }}
      />
    </Screen>
  );
}
