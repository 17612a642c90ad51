/** A refusal whose message is fit to show a user. */
export class Refusal extends Error {
  constructor(statusCode, code, message, fields) {
    super(message);
    Object.assign(this, { statusCode, code, fields });
  }
}

export const unauthorized = () => new Refusal(401, 'unauthorized', 'Please sign in again');
export const forbidden = (message = 'Only the owner can do this') => new Refusal(403, 'forbidden', message);
export const notFound = (noun) => new Refusal(404, 'not_found', `This ${noun} was not found`);
export const conflict = (message, code = 'conflict') => new Refusal(409, code, message);
export const locked = (message) => conflict(message, 'locked');
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const tooOften = (message) => new Refusal(429, 'too_often', message);
export const unavailable = (message) => new Refusal(503, 'unavailable', message);

/** `fields` is `{path: message}`; the first message speaks for the whole. */
export const invalid = (fields) => new Refusal(422, 'invalid', Object.values(fields)[0], fields);

/** Refuses with what one of the domain's `…Problem` functions found, if anything. */
export function refuseIf(problem) {
  if (problem) throw invalid(problem);
}
