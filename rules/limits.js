const KB = 1024;
const MB = 1024 * KB;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const limits = {
  pageSize: 30,
  jsonBodyBytes: 1 * MB,
  socketFrameBytes: 64 * KB,

  messageCharacters: 4000,
  roomMembers: 5000,
  chatEventsPerSecond: 30,

  viewedFileBytes: 100 * MB,
  archiveEntries: 10_000,
  archiveDepth: 3,
  conversionMs: 120 * SECOND,
  conversionPages: 5000,
  uploadBytes: 25 * MB,

  mailRecipients: 500,
  mailBodyCharacters: 300_000,
  mailShownBytes: 1 * MB,
  mailShownTags: 15_000,
  mailRemoteImageBytes: 5 * MB,
  mailAttachmentBytes: 25 * MB,

  importRows: 200_000,
  importBytes: 50 * MB,
  unitDepth: 20,

  failedSignIns: { windowMs: 15 * MINUTE, perAccountAndAddress: 10, perAccount: 100, perAddress: 1000 },
  passwordMinCharacters: 8,
  passwordMaxCharacters: 256,
  signInCodes: { digits: 8, tries: 5, validMs: 10 * MINUTE, invitationValidMs: 7 * DAY, perHour: 5 },
  singleSignOnMs: 10 * MINUTE,
  tokenMs: HOUR,
  sessionMs: 30 * DAY,
  offlineMs: 30 * MINUTE,

  policy: {
    usageWindows: 100,
    closedDates: 1000,
    appPackages: 1000,
    connectors: 100,
    allowedHosts: 1000,
    idleMinutes: 7 * 24 * 60,
  },
  extraTimeMs: 31 * DAY,

  calendarRangeDays: 3660,
  seriesOccurrences: 5000,
  rangeOccurrences: 100_000,
  eventAttendees: 200,
  davItems: 20_000,
  davItemBytes: 10 * MB,

  browserTabs: 10,
  popUpDepth: 5,
};
