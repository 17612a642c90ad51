import { inviteCreate, memberPatch } from '@bilty/domain/schemas/account.js';
import { useState } from 'react';
import { FormSheet, MemberField, Text, TextField, toast } from '../../components';
import { ENDPOINTS } from '../../constants/endpoints';
import { useSession } from '../../context/SessionContext';
import { newId } from '../../services/changes';
import { send } from '../../services/online';
import { useAnswer } from '../../services/reads';
import { identityEntry } from './identity';

function ServerFormSheet({ onSave, done, ...sheet }) {
  return <FormSheet online {...sheet} onSave={(values) => onSave(values).then(() => toast.success(done))} />;
}

const patchMember = (member) => (values) => send('PATCH', `/members/${member.id}`, values);

export function InviteSheet({ onClose }) {
  const [id] = useState(newId);
  const { field, schema } = identityEntry(useAnswer(ENDPOINTS.channels).data);
  return (
    <ServerFormSheet
      title="Invite staff"
      schema={inviteCreate.extend({ identity: schema })}
      defaults={{ id, name: '', identity: '' }}
      action="Invite"
      onSave={(values) => send('POST', '/invites', values)}
      done="Invited. Ask them to sign in."
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoCapitalize="words" autoFocus />
      <TextField
        name="identity"
        {...field}
        hint="No message is sent. They see the invite when they sign in with this."
        submits
      />
    </ServerFormSheet>
  );
}

export function NameSheet({ member, onClose }) {
  return (
    <ServerFormSheet
      title="Change name"
      schema={memberPatch}
      defaults={{ name: member.name }}
      action="Save name"
      onSave={patchMember(member)}
      done="Name saved"
      onClose={onClose}
    >
      <TextField name="name" label="Name" autoCapitalize="words" autoFocus submits />
    </ServerFormSheet>
  );
}

export function DeactivateSheet({ member, onClose }) {
  const { member: me } = useSession();
  return (
    <ServerFormSheet
      title={`Deactivate ${member.name}?`}
      schema={memberPatch}
      defaults={{ active: false, handOverTo: me.id }}
      action="Deactivate"
      variant="danger"
      onSave={patchMember(member)}
      done={`${member.name} is deactivated`}
      onClose={onClose}
    >
      <Text>They are signed out at once. Their past work stays under their name.</Text>
      <MemberField
        name="handOverTo"
        label="Hand open work to"
        hint="Their open enquiries, surveys and follow-ups"
        except={member.id}
      />
    </ServerFormSheet>
  );
}
