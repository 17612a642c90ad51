import { EnquiryImport } from './EnquiryImport';

export const screens = { EnquiryImport };
