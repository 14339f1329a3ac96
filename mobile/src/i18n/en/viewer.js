const notInstalled = (program) => ({
  title: `${program} is not installed on the server`,
  hint: 'Inro needs it to open this file. Ask your administrator.',
});

export const viewer = {
  title: 'Viewer',
  queued: 'Waiting for the server',
  converting: 'Opening the file',
  onServer: 'It opens on the server, not on your phone.',
  page: 'Page {{page}}',
  counter: 'Page {{page}} of {{pageCount}}. Go to page',
  morePages: 'Preparing the other pages',
  previous: 'Previous page',
  next: 'Next page',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  goToPage: 'Go to page',
  pageNumber: 'Page, 1 to {{pageCount}}',
  noSuchPage: 'Enter a number from 1 to {{pageCount}}.',
  go: 'Go',
  firstPage: 'First page',
  lastPage: 'Last page',
  needsPassword: 'This file needs a password',
  password: 'Password',
  enterPassword: 'Enter the password',
  open: 'Open',
  triesLeft_one: '1 try left.',
  triesLeft_other: '{{count}} tries left.',
  wrongPassword_one: 'That password did not work. 1 try left.',
  wrongPassword_other: 'That password did not work. {{count}} tries left.',
  emptyArchive: 'This archive is empty',
  emptyArchiveHint: 'Ask whoever made it for a new copy.',
  didNotOpen: 'This did not open',
  failures: {
    file_too_large: { title: 'File too large to view', hint: 'The limit is {{size}}. Open it on a computer.' },
    too_many_pages: {
      title: 'Too many pages',
      hint: 'The limit is {{conversionPages, number}}. Open it on a computer.',
    },
    too_many_entries: {
      title: 'Too many files in this archive',
      hint: 'The limit is {{archiveEntries, number}}. Open it on a computer.',
    },
    too_deep: {
      title: 'Too many archives inside each other',
      hint: 'Inro opens {{archiveDepth}} levels. Open it on a computer.',
    },
    damaged: {
      title: 'This file is damaged',
      hint: 'It is incomplete, or not what its name says. Ask for a new copy.',
    },
    unsupported: {
      title: 'This kind of file is not supported',
      hint: 'Inro shows Office, OpenDocument, PDF, text, CSV and image files, and Zip and 7-Zip archives.',
    },
    rights_managed: {
      title: 'This file is rights-managed',
      hint: 'No password opens it. Use an app that is signed in to its rights service.',
    },
    encrypted_ppt: {
      title: 'An encrypted .ppt cannot be opened',
      hint: 'Ask for a copy saved as .pptx. It can keep its password.',
    },
    other_password: {
      title: 'This file has a different password',
      hint: 'The password that opened the archive does not open it. Use a computer.',
    },
    too_many_attempts: {
      title: 'Failed to open',
      hint: 'The password was wrong three times. You can try again in {{coolDown}} minutes.',
    },
    timed_out: { title: 'This file took too long to open', hint: 'Try again, or open it on a computer.' },
    crashed: { title: 'This file could not be converted', hint: 'It may be damaged, or too complex for the server.' },
    no_bubblewrap: notInstalled('bubblewrap'),
    no_libreoffice: notInstalled('LibreOffice'),
    no_7zip: notInstalled('7-Zip'),
  },
};
