import { formatMoneyBrief } from '@bilty/domain/money.js';
import { RESOURCES } from '@bilty/domain/resources.js';
import { useNavigation } from '@react-navigation/native';
import { confirm, customerLabel, toast } from '../../components';
import { useAction } from '../../hooks';
import { send } from '../../services/online';

/**
 * `{accept, reject, accepting, rejecting}` for a sent quotation. Both ask first and need a connection;
 * accepting then opens the job that it booked.
 */
export function useQuotationDecision(quotation) {
  const navigation = useNavigation();
  const decide = (decision) => send('POST', `${RESOURCES.quotations.path}/${quotation.id}/${decision}`, {});

  const [accept, accepting] = useAction(
    async () => {
      const agreed = await confirm({
        title: `Accept ${quotation.number}?`,
        message: `This books the job for ${customerLabel(quotation)} at ${formatMoneyBrief(quotation.total)} and marks the enquiry won.`,
        action: 'Book job',
      });
      if (!agreed) return;
      const job = await decide('accept');
      toast.success('Job booked');
      navigation.navigate('JobDetail', { id: job.id });
    },
    { failed: 'The quotation was not accepted' },
  );

  const [reject, rejecting] = useAction(
    async () => {
      const agreed = await confirm({
        title: `Reject ${quotation.number}?`,
        message: 'The enquiry stays open, so you can revise the price and offer it again.',
        action: 'Reject',
        danger: true,
      });
      if (agreed) await decide('reject');
    },
    { failed: 'The quotation was not rejected' },
  );

  return { accept, reject, accepting, rejecting };
}
