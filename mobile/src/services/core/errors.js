/** A failure fit to show a user. `temporary` means that the same request may succeed later. */
export class AppError extends Error {
  constructor({ code, message, fields, status, temporary = false }) {
    super(message);
    Object.assign(this, { code, fields, status, temporary });
  }
}

export const noAnswer = () =>
  new AppError({
    code: 'offline',
    message: 'Cannot reach the server. Check your connection and try again.',
    temporary: true,
  });

export const signedOut = () =>
  new AppError({ code: 'signed_out', message: 'Sign in again.', temporary: true });

export const storageFull = ({ temporary } = {}) =>
  new AppError({
    code: 'storage',
    message: 'This could not be saved on the phone. Free some space and try again.',
    temporary,
  });

/** What an error status means. A refusal counts only when it is the API's own and not a proxy's or a hotspot's. */
export function errorFor(status, body) {
  if (body?.code && body.message) {
    const { code, message, fields } = body;
    return new AppError({
      code,
      message,
      fields,
      status,
      temporary: status >= 500 || [401, 408, 429].includes(status),
    });
  }
  if (status === 413)
    return new AppError({ code: 'too_large', message: 'This is too large to send.', status });
  return new AppError({
    code: 'unavailable',
    message: 'The server cannot answer just now. Try again in a moment.',
    status,
    temporary: true,
  });
}

export const fileGone = () =>
  new AppError({ code: 'file_gone', message: 'This picture is no longer on the phone. Take it again.' });
