import { showCallerCards } from './callerCard.js';

const PATIENCE_MS = 4000;
const JUST_RING = { reject: false, card: null };

/** Plays Android's part: `phone.ring(number)` is an incoming call, and resolves to its line in the call log. */
function callScreening(phone) {
  phone.declare({ callPermissions: { screening: true, overlay: true, callLog: true }, callLog: [] });
  const permissions = () => phone.getState().callPermissions;
  const showCard = showCallerCards();
  let decide;

  async function ask(number) {
    const answer = await decide(number);
    if (permissions().overlay) showCard(answer.card);
    return answer;
  }

  phone.ring = async (number) => {
    showCard(null);
    // Android hands a withheld number to no screening service. The app hears of it through the phone's state.
    const reachesApp = number ? permissions().screening : permissions().callLog;
    const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, JUST_RING));
    const { reject } = reachesApp ? await Promise.race([ask(number || null), tooSlow]) : JUST_RING;
    const entry = { number: number || 'Withheld', outcome: reject ? 'rejected' : 'rang' };
    phone.setState(({ callLog }) => ({ callLog: [entry, ...callLog] }));
    return entry;
  };

  return {
    onCall: (handler) => void (decide = handler),
    permissions: async () => permissions(),
    request: async (name) => phone.setState({ callPermissions: { ...permissions(), [name]: true } }),
  };
}

export const callStandIns = (phone) => ({
  dial: async (dialled) => phone.setState({ dialled }),
  calls: phone.getState().platform === 'android' ? callScreening(phone) : null,
});
