import { Billing } from './Billing';
import { InvoiceEditor } from './InvoiceEditor';
import { QuotationEditor } from './QuotationEditor';
import { ReceiptForm } from './ReceiptForm';

export const screens = { Billing, QuotationEditor, InvoiceEditor, ReceiptForm };
