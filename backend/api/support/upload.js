import { invalid, Refusal } from '../../core/errors.js';

/** The request's one multipart file, as `{bytes, filename}`. Past 10 MB it is refused with 413. */
export async function uploadedFile(request) {
  try {
    const part = request.isMultipart() && (await request.file());
    if (part) return { bytes: await part.toBuffer(), filename: part.filename };
  } catch (error) {
    if (error.statusCode === 413) throw error;
    throw new Refusal(422, 'invalid', 'The upload was cut short or could not be read. Send it again');
  }
  throw invalid({ file: 'Send the file as multipart form data, in a field named "file"' });
}
