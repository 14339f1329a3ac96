import { SECOND } from '@inro/rules/limits.js';
import { isEmail } from '@inro/rules/recipients.js';
import { createStore } from 'zustand';
import { discardDraft, saveDraft } from '../api/mail.js';

const PAUSE_MS = 2 * SECOND;
// Each save carries the attachments to the mail server again.
const PAUSE_WITH_FILES_MS = 10 * SECOND;

/** Compose's values as the server takes them. */
export const toOutgoing = ({ attachments, ...fields }) => ({
  ...fields,
  attachmentIds: attachments.map(({ id }) => id),
});

function toDraft({ to, cc, bcc, ...values }) {
  return toOutgoing({ ...values, to: to.filter(isEmail), cc: cc.filter(isEmail), bcc: bcc.filter(isEmail) });
}

/**
 * Keeps what `readValues()` gives in the Drafts folder, one request at a time.
 * The store's `status` is `untouched`, `changed`, `saved`, `failed` or, once sent or discarded, `closed`.
 */
export function createDraftKeeper(http, readValues) {
  const store = createStore(() => ({ status: 'untouched' }));
  const isClosed = () => store.getState().status === 'closed';
  const report = (status) => isClosed() || store.setState({ status });
  const snapshot = () => JSON.stringify(readValues());
  let kept = snapshot();
  let mayExist = Boolean(readValues().draftId);
  let queue = Promise.resolve();
  let timer;

  function inTurn(request) {
    clearTimeout(timer);
    queue = queue.catch(() => {}).then(request);
    return queue;
  }

  async function saveNow() {
    const saving = snapshot();
    if (isClosed()) return true;
    try {
      if (saving !== kept) {
        mayExist = true;
        await saveDraft(http, toDraft(readValues()));
      }
      kept = saving;
      if (snapshot() === kept) report(mayExist ? 'saved' : 'untouched');
      return true;
    } catch {
      report('failed');
      return false;
    }
  }

  /** Resolves to whether Drafts now holds what was written. */
  const save = () => inTurn(saveNow);

  function close() {
    clearTimeout(timer);
    report('closed');
  }

  return {
    store,
    save,
    close,
    noteChange() {
      if (snapshot() === kept && store.getState().status !== 'changed') return;
      report('changed');
      clearTimeout(timer);
      timer = setTimeout(save, readValues().attachments.length > 0 ? PAUSE_WITH_FILES_MS : PAUSE_MS);
    },
    erase: () => inTurn(() => mayExist && discardDraft(http, readValues())),
  };
}
