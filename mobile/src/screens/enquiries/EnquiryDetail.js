import { formatPhone } from '@bilty/domain/phone.js';
import { isOpen, openStage } from '@bilty/domain/statuses.js';
import { startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  Columns,
  customerLabel,
  dotted,
  Loaded,
  LostSheet,
  MenuSheet,
  Notice,
  OnlineButton,
  RecordRow,
  Screen,
  startCall,
  toast,
} from '../../components';
import { PriceGuide, usePriceGuide } from '../../components/PriceGuide';
import { useAction } from '../../hooks';
import { setStatus } from '../../services/changes';
import { useList, useNow, useRecord } from '../../services/reads';
import styles from '../../styles/EnquiryDetailStyles';
import { useQuotationDecision } from '../billing/useQuotationDecision';
import { AssignSheet } from './AssignSheet';
import { History } from './History';
import { MergeSheet, useDuplicates } from './MergeSheet';
import { NextSteps } from './NextSteps';
import { Particulars } from './Particulars';
import { QuickActions, Summary } from './Summary';
import { numberOf, standingOf } from './wording';

function Papers({ enquiry, quotations }) {
  const jobs = useList('jobs', { enquiryId: enquiry.id }, { enabled: !isOpen(enquiry) }).items;
  const guided = usePriceGuide(enquiry.id)?.count > 0 && isOpen(enquiry);
  if (jobs.length + quotations.length === 0 && !guided) return null;
  return (
    <Card rows>
      {jobs.map((job) => (
        <RecordRow key={job.id} linked resource="jobs" record={job} />
      ))}
      {quotations.map((quotation) => (
        <RecordRow key={quotation.id} linked resource="quotations" record={quotation} />
      ))}
      {guided && (
        <View style={styles.guide}>
          <PriceGuide enquiryId={enquiry.id} />
        </View>
      )}
    </Card>
  );
}

function DuplicateNotice({ enquiry, onMerge }) {
  const [duplicate] = useDuplicates(enquiry);
  if (!duplicate) return null;
  return (
    <Notice action={{ title: 'Merge', onPress: onMerge }}>
      {duplicate.number ?? 'Another enquiry'} is open on the same number.
    </Notice>
  );
}

/** False until the screen's first paint, which shows whose enquiry this is and waits for nothing else. */
function useOpened() {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setOpened(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return opened;
}

function Footer({ enquiry, offered, onLose, onQuote }) {
  const { accept, accepting } = useQuotationDecision(offered);
  const [reopen] = useAction(async () => {
    await setStatus('enquiries', enquiry.id, { status: openStage(enquiry) });
    toast.success('Enquiry reopened');
  });
  if (!isOpen(enquiry)) return <Button variant="secondary" title="Reopen" onPress={reopen} />;
  return (
    <Columns>
      <Button variant="secondary" title="Mark lost" onPress={onLose} />
      {offered ? (
        <OnlineButton title="Accept quotation" busy={accepting} onPress={accept} />
      ) : (
        <Button title="Make quotation" onPress={onQuote} />
      )}
    </Columns>
  );
}

function Enquiry({ navigation, enquiry, refresh }) {
  const { id, status, customerPhone, customerAltPhone, mergedIntoId } = enquiry;
  const now = useNow();
  const [sheet, setSheet] = useState(null);
  const opened = useOpened();
  const quotations = useList('quotations', { enquiryId: id }, { enabled: opened }).items;
  const open = isOpen(enquiry);
  const canReopen = status === 'lost' && customerPhone && !mergedIntoId;
  const show = (name) => () => setSheet(name);
  const close = show(null);
  const go = (route, params) => () => navigation.navigate(route, params);
  const draft = quotations.find((quotation) => quotation.status === 'draft');
  const quote = go(
    'QuotationEditor',
    draft ? { id: draft.id } : { enquiryId: id, copyOf: quotations[0]?.id },
  );

  const menu = customerPhone && [
    { icon: 'create-outline', tone: 'amber', title: 'Edit', onPress: go('EnquiryForm', { id }) },
    customerAltPhone && {
      icon: 'call-outline',
      tone: 'blue',
      title: `Call ${formatPhone(customerAltPhone)}`,
      onPress: () => startCall(enquiry, customerAltPhone),
    },
    open && { icon: 'people-outline', tone: 'blue', title: 'Reassign', onPress: show('assign') },
    open && {
      icon: 'git-merge-outline',
      tone: 'purple',
      title: 'Merge with a duplicate',
      onPress: show('merge'),
    },
    {
      icon: 'person-outline',
      title: 'Open customer',
      onPress: go('CustomerDetail', { id: enquiry.customerId }),
    },
  ];
  const plans = [
    {
      icon: 'time-outline',
      tone: 'amber',
      title: 'Plan a follow-up',
      onPress: go('ScheduleItem', { enquiryId: id, type: 'followup' }),
    },
    {
      icon: 'calendar-outline',
      tone: 'blue',
      title: 'Plan a survey',
      onPress: go('ScheduleItem', { enquiryId: id, type: 'survey' }),
    },
    { icon: 'clipboard-outline', title: 'Do the survey now', onPress: go('Survey', { enquiryId: id }) },
  ];

  return (
    <Screen
      title={customerLabel(enquiry)}
      subtitle={numberOf(enquiry)}
      menu={menu || []}
      onRefresh={refresh}
      footer={
        opened &&
        (open || canReopen) && (
          <Footer
            enquiry={enquiry}
            offered={quotations.find((quotation) => quotation.status === 'sent')}
            onLose={show('lost')}
            onQuote={quote}
          />
        )
      }
    >
      {status === 'lost' && (
        <Notice
          icon="close-circle-outline"
          action={
            mergedIntoId && { title: 'Open the kept one', onPress: go('EnquiryDetail', { id: mergedIntoId }) }
          }
        >
          {dotted(standingOf(enquiry, now).text, enquiry.lostNote)}
        </Notice>
      )}
      <Summary enquiry={enquiry}>
        {opened && customerPhone ? (
          <QuickActions enquiry={enquiry} onSchedule={show('schedule')} onQuote={quote} />
        ) : null}
      </Summary>
      {opened && (
        <>
          <DuplicateNotice enquiry={enquiry} onMerge={show('merge')} />
          <NextSteps enquiry={enquiry} />
          <Papers enquiry={enquiry} quotations={quotations} />
          <Particulars enquiry={enquiry} />
          <History enquiry={enquiry} />
        </>
      )}
      {sheet === 'schedule' && <MenuSheet title="Schedule" actions={plans} onClose={close} />}
      {sheet === 'assign' && <AssignSheet enquiries={[enquiry]} onClose={close} />}
      {sheet === 'merge' && <MergeSheet enquiry={enquiry} onClose={close} />}
      {sheet === 'lost' && <LostSheet enquiryIds={[id]} subtitle={customerLabel(enquiry)} onClose={close} />}
    </Screen>
  );
}

export function EnquiryDetail({ navigation, route }) {
  const result = useRecord('enquiries', route.params?.id);
  return (
    <Loaded result={result} title="Enquiry">
      {(enquiry) => (
        <Enquiry key={enquiry.id} navigation={navigation} enquiry={enquiry} refresh={result.refresh} />
      )}
    </Loaded>
  );
}
