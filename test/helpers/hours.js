export const MONDAY_OFFICE_HOURS = {
  timezone: 'Asia/Tokyo',
  usageWindows: [{ weekday: 1, start: '09:00', end: '18:00' }],
};

/** A time on Monday 7 January 2030, in Tokyo. */
export const monday = (time) => new Date(`2030-01-07T${time}+09:00`);

/** The state of a stand-in phone whose clock shows this instant. */
export const clockAt = (instant) => ({ clockOffsetMs: instant - Date.now() });
