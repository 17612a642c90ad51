import { dayOf } from '@bilty/domain/days.js';
import { Card, confirm, OnlineButton, Screen, Text, toast } from '../../components';
import { useSession } from '../../context/SessionContext';
import { shareFile } from '../../device/files';
import { useAction } from '../../hooks';
import { newId } from '../../services/changes';
import { download, send } from '../../services/online';
import { useNow } from '../../services/reads';
import { DELETION_REQUESTS, DeletionNotice, usePendingDeletion } from './DeletionNotice';

const requestDeletion = () => send('POST', DELETION_REQUESTS, { id: newId() });

function ExportCard() {
  const today = dayOf(useNow());
  const [save, busy] = useAction(
    async () => {
      const { bytes, type } = await download('/export');
      await shareFile({ name: `bilty-export-${today}.zip`, type, content: bytes });
    },
    { failed: 'The export did not finish' },
  );
  return (
    <Card title="Keep a copy first">
      <Text>
        GST records must be kept for six years. The export is one zip with every table as CSV, and all photos
        and signatures.
      </Text>
      <OnlineButton
        variant="secondary"
        icon="download-outline"
        title="Download everything"
        busy={busy}
        onPress={save}
      />
    </Card>
  );
}

function DeleteBusiness() {
  const { business } = useSession();
  const { request, refresh } = usePendingDeletion();
  const [remove, busy] = useAction(
    async () => {
      const agreed = await confirm({
        title: `Delete ${business.name}?`,
        message:
          'After 7 days everything is erased and cannot be brought back. You must still keep your GST records for six years, so download the export first.',
        action: 'Delete',
        danger: true,
      });
      if (!agreed) return;
      await requestDeletion();
      await refresh();
    },
    { failed: 'Nothing was deleted' },
  );
  return (
    <>
      <DeletionNotice />
      <ExportCard />
      {!request && (
        <Card title="Delete everything">
          <Text>
            This erases every customer, enquiry, job, document, photo and staff profile of {business.name}.
            You can cancel for 7 days, and work goes on as usual until then.
          </Text>
          <OnlineButton variant="danger" title="Delete the business" busy={busy} onPress={remove} />
        </Card>
      )}
    </>
  );
}

function DeleteProfile() {
  const { business, signOut } = useSession();
  const [remove, busy] = useAction(
    async () => {
      const agreed = await confirm({
        title: 'Delete your profile?',
        message: 'You are signed out at once. This cannot be undone.',
        action: 'Delete',
        danger: true,
      });
      if (!agreed) return;
      await requestDeletion();
      await signOut();
      toast.success('Your profile is deleted');
    },
    { failed: 'Your profile was not deleted' },
  );
  return (
    <Card title="Delete your profile">
      <Text>
        This removes your name and your sign-in. The work that you did stays with {business.name}, under
        “Former staff”.
      </Text>
      <OnlineButton variant="danger" title="Delete my profile" busy={busy} onPress={remove} />
    </Card>
  );
}

export function DeleteData() {
  const { isOwner } = useSession();
  return <Screen title="Delete my data">{isOwner ? <DeleteBusiness /> : <DeleteProfile />}</Screen>;
}
