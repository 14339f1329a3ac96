/**
 * Gives the milliseconds since it was started. The phone's clock can be set, and the steady one halts while the phone
 * sleeps, so whichever has moved further counts.
 */
export function startStopwatch(clock, headStartMs = 0) {
  const [phoneStart, steadyStart] = [clock.now(), performance.now()];
  return () => headStartMs + Math.max(Math.abs(clock.now() - phoneStart), performance.now() - steadyStart);
}
