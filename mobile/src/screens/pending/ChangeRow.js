import { formatWhen } from '@bilty/domain/days.js';
import { Row } from '../../components/Row';
import { dotted } from '../../components/words';
import { useNow } from '../../services/reads';
import { titleOf } from './wording';

const ICONS = {
  create: 'add-circle-outline',
  update: 'create-outline',
  status: 'flag-outline',
  remove: 'trash-outline',
  media: 'image-outline',
};

export function ChangeRow({ change, trailing }) {
  const now = useNow();
  return (
    <Row
      icon={ICONS[change.kind]}
      tone={change.problem ? 'red' : 'slate'}
      title={titleOf(change)}
      subtitle={dotted(change.label, formatWhen(change.at, now))}
      trailing={trailing}
    />
  );
}
