import { importQuery, importResult } from '#domain/schemas/import.js';
import { importEnquiries } from '../services/import.js';
import { uploadedFile } from './support/upload.js';

export default async function enquiryImportRoutes(app) {
  const schema = {
    tags: ['enquiries'],
    summary: 'Import a CSV or .xlsx file, sent as the multipart field "file"; dryRun=true previews it',
    querystring: importQuery,
    response: { 200: importResult },
  };
  app.post('/enquiries/import', { schema }, async (request) =>
    importEnquiries(request.ctx, (await uploadedFile(request)).bytes, request.query),
  );
}
