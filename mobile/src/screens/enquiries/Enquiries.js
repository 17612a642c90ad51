import { URGENCY_LABELS } from '@bilty/domain/urgency.js';
import { useCallback, useEffect, useState } from 'react';
import { Chips, dotted, List, Notice, Screen, SearchBox, Stack } from '../../components';
import { useSession } from '../../context/SessionContext';
import { useMembers, useNow } from '../../services/reads';
import { EnquiryCard } from './EnquiryCard';
import { FilterNotice, FilterSheet, isFiltered } from './FilterSheet';
import { SelectionActions, useSelection } from './Selection';
import { ALL, TO_DO, useEnquiryView } from './useEnquiryView';
import { firstNameIn } from './wording';

function emptyState({ q, filters, tab, tabs, reasons }) {
  if (q) return { icon: 'search-outline', message: `No enquiry matches “${q}”.` };
  if (isFiltered(filters) || reasons.length > 0)
    return { icon: 'options-outline', message: 'No enquiry matches these filters.' };
  const tabOf = (value) => tabs.find((option) => option.value === value);
  if (tab === ALL || tabOf(ALL).count === 0)
    return { icon: 'chatbubbles-outline', message: 'No enquiries yet. A phone number is enough to add one.' };
  if (tab === TO_DO) return { icon: 'checkmark-done', message: 'All caught up. No one is waiting for you.' };
  return { icon: 'chatbubbles-outline', message: `No ${tabOf(tab).label.toLowerCase()} enquiries.` };
}

function Narrowing({ view }) {
  return (
    <Stack gap="sm">
      {view.reasons.length > 0 && (
        <Notice tone="blue" action={{ title: 'Show all', onPress: () => view.showTab(TO_DO) }}>
          Only: {view.reasons.map((reason) => URGENCY_LABELS[reason].toLowerCase()).join(', ')}
        </Notice>
      )}
      {isFiltered(view.filters) && (
        <FilterNotice filters={view.filters} onClear={() => view.setFilters({})} />
      )}
    </Stack>
  );
}

function EnquiryList({ navigation, params }) {
  const { isOwner } = useSession();
  const members = useMembers();
  const now = useNow();
  const view = useEnquiryView(params);
  const { list, tab, counts, filters } = view;
  const selection = useSelection(list.items);
  const [filtering, setFiltering] = useState(false);
  const filled = list.items.length > 0;
  const filtered = isFiltered(filters);
  const go = (route, routeParams) => () => navigation.navigate(route, routeParams);
  const open = useCallback((id) => navigation.navigate('EnquiryDetail', { id }), [navigation]);

  const browsing = {
    title: 'Enquiries',
    actions: [
      { icon: 'options-outline', label: 'Filters', badge: filtered, onPress: () => setFiltering(true) },
    ],
    menu: [
      { icon: 'clipboard-outline', title: 'Paste a message', onPress: go('EnquiryForm', { paste: 'true' }) },
      { icon: 'download-outline', tone: 'blue', title: 'Import a file', onPress: go('EnquiryImport') },
      { icon: 'calendar-outline', tone: 'amber', title: 'Schedule', onPress: go('Schedule') },
      filled && {
        icon: 'checkbox-outline',
        tone: 'purple',
        title: 'Select several',
        onPress: selection.start,
      },
      isOwner && {
        icon: 'settings-outline',
        tone: 'slate',
        title: 'Sources and messages',
        onPress: go('EnquirySettings'),
      },
    ],
    fab: filled && { title: 'Enquiry', onPress: go('EnquiryForm') },
  };
  const selecting = {
    title: `${selection.chosen.length} selected`,
    onBack: selection.stop,
    actions: [{ icon: 'checkmark-done', label: 'Select all', onPress: selection.selectAll }],
    footer: <SelectionActions selection={selection} />,
  };

  return (
    <Screen
      {...(selection.active ? selecting : browsing)}
      search={
        <SearchBox
          placeholder="Name, phone, city or number"
          label="Search enquiries"
          onSearch={view.search}
        />
      }
      top={
        <Chips
          key={Boolean(view.q)}
          scroll
          label="Show"
          options={view.tabs}
          value={tab}
          onChange={view.showTab}
        />
      }
      scroll={false}
    >
      <List
        key={JSON.stringify([tab, view.q, filters])}
        list={list}
        header={(filtered || view.reasons.length > 0) && <Narrowing view={view} />}
        sectionOf={({ reason }) => reason && dotted(URGENCY_LABELS[reason], counts.reasons[reason])}
        renderItem={(enquiry) => (
          <EnquiryCard
            enquiry={enquiry}
            assignee={members.length > 1 ? firstNameIn(members, enquiry.assigneeId) : undefined}
            now={now}
            selected={selection.has(enquiry.id)}
            onOpen={open}
            onToggle={selection.toggle}
          />
        )}
        empty={{ ...emptyState(view), action: { title: 'Add enquiry', onPress: go('EnquiryForm') } }}
      />
      {filtering && (
        <FilterSheet
          filters={filters}
          total={list.status === 'ready' ? list.total : null}
          onChange={view.setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}

/** Arriving from a figure starts the list afresh, so that it holds what the figure counted. */
export function Enquiries({ navigation, route: { params } }) {
  const sent = Boolean(params?.status || params?.reason);
  const [visit, setVisit] = useState({ count: 0, params });
  if (sent && params !== visit.params) setVisit({ count: visit.count + 1, params });

  useEffect(() => {
    if (sent) navigation.setParams({ status: undefined, reason: undefined, assigneeId: undefined });
  }, [navigation, sent]);

  return <EnquiryList key={visit.count} navigation={navigation} params={visit.params} />;
}
