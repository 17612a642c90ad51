import { fieldErrors } from '#domain/schemas/fields.js';
import { conflict, invalid, notFound, Refusal, tooLarge, unavailable } from './errors.js';

const DUPLICATE = /^(SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)|23505)$/;
const DISK_FULL = /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/;
const STORAGE_DOWN =
  /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)\w*|E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|IO|FBIG)|(08|53|57|58)\w{3})$/;
// The pg driver gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function refusalFor(error, ctx) {
  // A 404 would pass for a refusal, and sending the write afresh would bring the record back.
  if (error.code === 'not_found' && ctx?.idempotency?.repeated)
    return conflict('This was saved, and has been deleted since', 'deleted_since');
  if (error instanceof Refusal) return error;
  if (error.validation) {
    if (error.validationContext === 'params') return notFound('record');
    const issues = error.validation.map(({ instancePath, message }) => ({
      path: instancePath.split('/').slice(1),
      message: instancePath === '/' ? 'Send the fields as a JSON object' : message,
    }));
    return invalid(fieldErrors(issues));
  }
  if (error.statusCode === 413)
    return tooLarge('This is too large: a request holds 1 MB and a file 10 MB at most');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(422, 'invalid', `The request could not be read: ${error.message}`);
  }
  if (DUPLICATE.test(error.code)) return conflict('This clashes with a record that already exists');
  if (DISK_FULL.test(error.code)) return unavailable("The server's disk is full, so this was not saved");
  if (STORAGE_DOWN.test(error.code) || CONNECTION_LOST.test(error.message)) {
    return unavailable('The server cannot reach its data just now. Try again in a moment');
  }
  return new Refusal(500, 'internal', 'Something went wrong on the server. Try again in a moment');
}

export function replyWithError(error, request, reply) {
  const { statusCode, code, message, fields } = refusalFor(error, request.ctx);
  if (statusCode >= 500) {
    // The route's pattern and the stack only: URLs and database errors' details quote customers' data.
    request.log.error(
      { route: `${request.method} ${request.routeOptions.url}`, code: error.code, stack: error.stack },
      'request failed',
    );
  }
  return reply
    .code(statusCode)
    .type('application/json')
    .serializer(JSON.stringify)
    .send({ code, message, fields });
}
