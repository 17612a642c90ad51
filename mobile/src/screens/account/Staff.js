import { ROLES } from '@bilty/domain/statuses.js';
import { useState } from 'react';
import {
  Button,
  Card,
  confirm,
  Empty,
  MenuSheet,
  Notice,
  Pill,
  Row,
  Screen,
  Section,
  toast,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks';
import { send } from '../../services/online';
import { useList, useMembers } from '../../services/reads';
import { formatIdentity } from './identity';
import { DeactivateSheet, InviteSheet, NameSheet } from './StaffSheets';

const ROLE_CHANGES = {
  staff: {
    role: 'owner',
    title: 'Make an owner',
    message: 'An owner sees all money figures, manages staff and can delete the business.',
  },
  owner: {
    role: 'staff',
    title: 'Make staff',
    message: 'Staff see no money totals and cannot manage staff.',
  },
};

/** Asks first, then makes the call. */
const useConfirmedCall = () =>
  useAction(async (question, call, done) => {
    if (!(await confirm(question))) return;
    await send(...call);
    toast.success(done);
  });

function MemberRow({ member, isMe }) {
  const [sheet, setSheet] = useState(null);
  const [change] = useConfirmedCall();
  const { id, name, identity, role, active } = member;
  const close = () => setSheet(null);
  const other = ROLE_CHANGES[role];

  const changeRole = () =>
    change(
      { title: `Change ${name}’s role?`, message: other.message, action: other.title },
      ['POST', `/members/${id}/role`, { role: other.role }],
      'Role changed',
    );
  const reactivate = () =>
    change(
      { title: `Reactivate ${name}?`, message: 'They can sign in again.', action: 'Reactivate' },
      ['PATCH', `/members/${id}`, { active: true }],
      `${name} is active again`,
    );

  const actions = [
    { icon: 'create-outline', tone: 'blue', title: 'Change name', onPress: () => setSheet('name') },
    active && !isMe && { icon: 'key-outline', tone: 'purple', title: other.title, onPress: changeRole },
    active &&
      !isMe && {
        icon: 'person-remove-outline',
        tone: 'red',
        title: 'Deactivate',
        onPress: () => setSheet('deactivate'),
      },
    !active && { icon: 'person-add-outline', title: 'Reactivate', onPress: reactivate },
  ];

  return (
    <>
      <Row
        icon="person-outline"
        tone={active ? 'green' : 'slate'}
        title={isMe ? `${name} (you)` : name}
        subtitle={formatIdentity(identity)}
        trailing={
          <Pill
            label={active ? ROLES[role] : 'Inactive'}
            tone={active && role === 'owner' ? 'green' : 'slate'}
          />
        }
        onPress={() => setSheet('menu')}
      />
      <MenuSheet visible={sheet === 'menu'} title={name} actions={actions} onClose={close} />
      {sheet === 'name' && <NameSheet member={member} onClose={close} />}
      {sheet === 'deactivate' && <DeactivateSheet member={member} onClose={close} />}
    </>
  );
}

function InviteRow({ invite }) {
  const [change, busy] = useConfirmedCall();
  const withdraw = () =>
    change(
      { title: `Withdraw the invite to ${invite.name}?`, action: 'Withdraw', danger: true },
      ['DELETE', `/invites/${invite.id}`],
      'Invite withdrawn',
    );
  return (
    <Row
      icon="mail-outline"
      tone="amber"
      title={invite.name}
      subtitle={formatIdentity(invite.identity)}
      actions={
        <Button
          variant="link"
          title="Withdraw"
          label={`Withdraw the invite to ${invite.name}`}
          busy={busy}
          onPress={withdraw}
        />
      }
    />
  );
}

function Team() {
  const { member: me } = useSession();
  // Someone who deleted their profile has no identity left, and nothing to manage.
  const members = useMembers().filter((member) => member.identity);
  const invites = useList('invites');
  const [inviting, setInviting] = useState(false);
  const invite = () => setInviting(true);
  const alone = members.length <= 1 && invites.items.length === 0 && invites.status === 'ready';

  return (
    <Screen
      title="Staff"
      onRefresh={invites.refresh}
      fab={!alone && { title: 'Invite', label: 'Invite staff', onPress: invite }}
    >
      <Card rows>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} isMe={member.id === me.id} />
        ))}
      </Card>
      {invites.items.length > 0 && (
        <Section title="Invited, not yet joined">
          <Card rows>
            {invites.items.map((one) => (
              <InviteRow key={one.id} invite={one} />
            ))}
          </Card>
        </Section>
      )}
      {invites.status === 'failed' && (
        <Notice action={{ title: 'Retry', onPress: invites.refresh }}>
          The invites could not be loaded.
        </Notice>
      )}
      {alone && (
        <Empty
          icon="people-outline"
          message="Invite your staff to share the work."
          action={{ title: 'Invite staff', onPress: invite }}
        />
      )}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}

export function Staff() {
  const { isOwner } = useSession();
  if (isOwner) return <Team />;
  return (
    <Screen title="Staff">
      <Empty icon="lock-closed-outline" tone="slate" message="Only the owner manages staff." />
    </Screen>
  );
}
