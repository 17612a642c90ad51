import { isOpen, SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { useNavigation } from '@react-navigation/native';
import { askNextStep, toast, useOpenItems } from '../../components';

/** What follows a finished item: leave its screen, and see that an open enquiry has a next step. */
export function useFinishing(enquiry) {
  const navigation = useNavigation();
  const open = useOpenItems(enquiry.id);
  return (item) => {
    navigation.goBack();
    if (isOpen(enquiry) && open.every(({ id }) => id === item.id)) askNextStep(enquiry);
    else toast.success(`${SCHEDULE_TYPES[item.type]} done`);
  };
}
