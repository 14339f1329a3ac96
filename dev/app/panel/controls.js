import { useEffect, useState } from 'react';

const POLL_MS = 1500;

/** Calls a route that a stand-in system added to the preview server. */
export async function control(path, body) {
  const init = body && { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
  const response = await fetch(`/panel${path}`, init);
  const answer = await response.json();
  if (!response.ok) throw new Error(answer.message);
  return answer;
}

/** The latest answer of such a route, or undefined before the first. */
export function usePolled(path) {
  const [answer, setAnswer] = useState();
  useEffect(() => {
    const poll = () => control(path).then(setAnswer, () => {});
    poll();
    const timer = setInterval(poll, POLL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return answer;
}
