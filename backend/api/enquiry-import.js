import { importQuery, importResult } from '#domain/schemas/import.js';
import { uploadedFile } from './support/upload.js';

export default async function enquiryImportRoutes(app) {
  const schema = {
    tags: ['enquiries'],
    summary: 'Import a CSV or .xlsx file, sent as the multipart field "file"; dryRun=true previews it',
    querystring: importQuery,
    response: { 200: importResult },
  };
  app.post('/enquiries/import', { schema }, async (request) => {
    const { bytes } = await uploadedFile(request);
    // The readers of spreadsheets and dates take much memory, and most days nobody imports.
    const { importEnquiries } = await import('../services/import.js');
    return importEnquiries(request.ctx, bytes, request.query);
  });
}
