import { toIso } from '@bilty/domain/days.js';
import { isOpen } from '@bilty/domain/statuses.js';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { callNumber, openWhatsApp } from '../device/reach';
import { newId } from '../services/changes';
import { createSignal } from '../services/core/signal';
import { readDraft, removeDraft, writeDraft } from '../services/drafts';
import { useRecord } from '../services/reads';
import { useSignal } from '../services/watching';
import { IconButton } from './Button';
import { LostSheet } from './contact/LostSheet';
import { NextStepSheet } from './contact/NextStepSheet';
import { OutcomeSheet } from './contact/OutcomeSheet';
import { TemplateSheet } from './contact/TemplateSheet';
import { Inline } from './Layout';
import { toast } from './Toast';
import { customerLabel } from './words';

/**
 * Reaching a customer, logging how it went, and planning the next step. Each function takes an enquiry
 * or one of its schedule items. The sheets belong to the app, since the row that began the call often
 * leaves its list before the last question.
 */

const DRAFT = 'contact';
const flow = createSignal(null);
const warn = (error) => toast.error(error.message);

function show(step) {
  flow.set(step);
  // A phone that is short of memory ends the app during a call, and the question must still be there.
  (step?.contact ? writeDraft(DRAFT, step) : removeDraft(DRAFT)).catch(warn);
}

const close = () => show(null);

const aboutOf = ({ id, enquiryId = id, customerName, customerPhone }) => ({
  enquiryId,
  customerName,
  customerPhone,
});

function handOver(about, contact, open) {
  show({ ask: 'outcome', about, contact: { id: newId(), at: toIso(Date.now()), ...contact } });
  return open().catch((error) => {
    close();
    warn(error);
  });
}

export const startCall = (record, phone = record.customerPhone) =>
  handOver(aboutOf(record), { kind: 'call' }, () => callNumber(phone));

export const startMessage = (record) => show({ ask: 'template', about: aboutOf(record) });

/** `type` is `followup` or `survey`. */
export const askNextStep = (record, type = 'followup') => show({ ask: type, about: aboutOf(record) });

export function ContactButtons({ record }) {
  if (!record.customerPhone) return null;
  const name = customerLabel(record);
  return (
    <Inline gap="xs">
      <IconButton
        icon="logo-whatsapp"
        tone="green"
        label={`WhatsApp ${name}`}
        onPress={() => startMessage(record)}
      />
      <IconButton icon="call-outline" tone="blue" label={`Call ${name}`} onPress={() => startCall(record)} />
    </Inline>
  );
}

const ASKED_AFTER = { not_interested: 'lost', survey_fixed: 'survey' };

function Question({ ask, about, contact }) {
  const { record: enquiry } = useRecord('enquiries', about.enquiryId);
  const shared = { about, onClose: close };

  function goOn(outcome) {
    if (enquiry && isOpen(enquiry)) return show({ ask: ASKED_AFTER[outcome] ?? 'followup', about });
    toast.success('Added to the history');
    return close();
  }

  const send = ({ name, text }) =>
    handOver(about, { kind: 'message', template: name }, () => openWhatsApp(about.customerPhone, text));

  if (ask === 'template') return <TemplateSheet {...shared} onChoose={send} />;
  if (ask === 'outcome') return <OutcomeSheet {...shared} contact={contact} onLogged={goOn} />;
  if (ask === 'lost')
    return <LostSheet enquiryIds={[about.enquiryId]} subtitle={customerLabel(about)} onClose={close} />;
  return <NextStepSheet {...shared} type={ask} />;
}

export function ContactHost() {
  const { status, member } = useSession();
  const memberId = status === 'ready' ? member.id : null;
  const step = useSignal(flow);

  useEffect(() => {
    if (!memberId) return undefined;
    readDraft(DRAFT).then((kept) => kept && flow.set(kept), warn);
    return () => flow.set(null);
  }, [memberId]);

  return memberId && step ? <Question {...step} /> : null;
}
