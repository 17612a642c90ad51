import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

/** Under lists that sit inside a page: what is still loading, failed, empty or yet to be shown. */
export function ListsState({ lists, noun, empty }) {
  const failed = lists.filter((list) => list.status === 'failed');
  const longer = lists.filter((list) => list.hasMore);
  if (failed.length > 0) {
    const retry = {
      title: 'Retry',
      label: `Retry loading ${noun}`,
      onPress: () => failed.forEach((list) => list.refresh()),
    };
    return <Notice action={retry}>There may be {noun} that are not on this phone.</Notice>;
  }
  if (longer.length > 0) {
    return (
      <Button
        variant="link"
        title={`Show more ${noun}`}
        onPress={() => longer.forEach((list) => list.loadMore())}
      />
    );
  }
  if (lists.some((list) => list.items.length > 0)) return null;
  return (
    <Text variant="caption">
      {lists.some((list) => list.status === 'loading') ? `Loading ${noun}…` : empty}
    </Text>
  );
}
