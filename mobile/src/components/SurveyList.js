import { Stack } from './Layout';
import { Text } from './Text';

export const hasSurveyList = (enquiry) => enquiry.inventory.length > 0 || Boolean(enquiry.accessNotes);

function Group({ title, children }) {
  return (
    <Stack gap="xs">
      <Text variant="label">{title}</Text>
      <Text selectable>{children}</Text>
    </Stack>
  );
}

/** What a survey found, room by room, for the inside of a card or a sheet. Nothing without one. */
export function SurveyList({ enquiry }) {
  if (!hasSurveyList(enquiry)) return null;
  const { inventory, accessNotes } = enquiry;
  const rooms = [...new Set(inventory.map((line) => line.room))];
  return (
    <Stack>
      {rooms.map((room) => (
        <Group key={room} title={room}>
          {inventory
            .filter((line) => line.room === room)
            .map(({ item, qty }) => (qty > 1 ? `${item}\u00a0×\u00a0${qty}` : item))
            .join(', ')}
        </Group>
      ))}
      {accessNotes ? <Group title="Access">{accessNotes}</Group> : null}
    </Stack>
  );
}
