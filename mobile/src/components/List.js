import { useContext } from 'react';
import { FlatList, Platform } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import styles from '../styles/ListStyles';
import { Button } from './Button';
import { Section } from './Card';
import { Notice } from './Notice';
import { PageStyleContext } from './Screen';
import { Empty, Failed, Loading } from './States';

function Nothing({ list, empty }) {
  if (list.status === 'loading') return <Loading />;
  if (list.status === 'failed') return <Failed error={list.error} onRetry={list.refresh} />;
  return <Empty {...empty} />;
}

function End({ list }) {
  if (list.status === 'failed') {
    return <Notice action={{ title: 'Retry', onPress: list.refresh }}>This list may be incomplete.</Notice>;
  }
  return list.hasMore ? <Button variant="link" title="Show more" onPress={list.loadMore} /> : null;
}

/** Fills a `<Screen scroll={false}>` with the result of `useList`. */
export function List({ list, renderItem, empty, header, sectionOf, ...props }) {
  const pageStyle = useContext(PageStyleContext);
  const refreshControl = usePullToRefresh(list.refresh);
  const { items } = list;

  function renderRow({ item, index }) {
    const section = sectionOf?.(item);
    if (!section || (index > 0 && sectionOf(items[index - 1]) === section)) return renderItem(item);
    return <Section title={section}>{renderItem(item)}</Section>;
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      ListHeaderComponent={header || null}
      ListEmptyComponent={<Nothing list={list} empty={empty} />}
      ListFooterComponent={items.length > 0 ? <End list={list} /> : null}
      onEndReached={() => list.hasMore && list.loadMore()}
      onEndReachedThreshold={1.5}
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={25}
      windowSize={5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      ListFooterComponentStyle={styles.end}
      contentContainerStyle={pageStyle}
      {...props}
    />
  );
}
