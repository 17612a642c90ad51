/** The API paths that are not a resource's own; those are in `@bilty/domain/resources.js`. */
export const ENDPOINTS = {
  channels: '/auth/channels',
  requestCode: '/auth/otp/request',
  verifyCode: '/auth/otp/verify',
  business: '/business',
  dashboard: '/dashboard',
  todo: '/enquiries/todo',
  enquiryImport: '/enquiries/import',
  enquiryCounts: '/enquiries/counts',
  priceGuide: (enquiryId) => `/enquiries/${enquiryId}/price-guide`,
};
