/** `{caller, reject?}` for a number as the network gave it, or null for a withheld one. */
export const lookUpCaller = (http, number) => http.post('/calls/lookup', { number });

/** The directory's numbers. The server sends nothing if the list that is `held` is current. */
export const fetchCallerList = async (http, held) =>
  (await http.get('/calls/callers', { version: held?.version })) || held;

export const fetchPause = (http) => http.get('/calls/pause');

export const pauseBlocking = (http, minutes) => http.put('/calls/pause', { minutes });
