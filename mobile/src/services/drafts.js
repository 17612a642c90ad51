import { createDrafts } from './core/drafts.js';
import { session } from './runtime.js';

const drafts = createDrafts(session.disk, () => {
  const { account, userId } = session.state.get();
  return account?.memberId ?? userId;
});

/** The signed-in member's half-typed form of this name, or null. */
export const readDraft = drafts.read;

/** Keeps a half-typed form (any JSON) for the signed-in member. Rejects if storage is full. */
export const writeDraft = drafts.write;

/** Forgets a draft, once its form is saved or given up. */
export const removeDraft = drafts.remove;
