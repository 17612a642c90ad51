import { CustomerDetail } from './CustomerDetail';
import { CustomerForm } from './CustomerForm';
import { Customers } from './Customers';

export const screens = { Customers, CustomerDetail, CustomerForm };
