import { customer } from '#domain/schemas/customers.js';
import { deleteCustomer } from '../services/customer-erasure.js';
import { createCustomer, updateCustomer } from '../services/customers.js';
import { resourceRoutes } from './support/resource-routes.js';

export default async function customerRoutes(app) {
  resourceRoutes(app, 'customers')
    .create(customer.create, createCustomer)
    .patch(customer.patch, updateCustomer)
    .remove(deleteCustomer, { access: 'owner' });
}
