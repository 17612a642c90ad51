import { Enquiries } from './Enquiries';
import { EnquiryDetail } from './EnquiryDetail';
import { EnquiryForm } from './EnquiryForm';
import { EnquirySettings } from './EnquirySettings';

export const screens = { Enquiries, EnquiryDetail, EnquiryForm, EnquirySettings };
