export const POSITIONING =
  'The simpler, cheaper alternative to full logistics software: no per-user fee, no outside services, one small server.';
