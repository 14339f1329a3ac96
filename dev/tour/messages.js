export async function mail({ t, named, stop, sheet, press, open, back, goTo, setPhone }) {
  await goTo('mail');
  await stop('inbox', 'Request for quotation');
  await setPhone({ online: false });
  await stop('offline', t('policy.offline'));
  await setPhone({ online: true });
  await open(t('mail.changeFolder'));
  await stop('mail-folders', 'Customers');
  await press('mail.signature');
  await stop('signature', t('mail.signatureHint'));
  await back();
  await open('Request for quotation');
  await stop('mail', 'Spring range.csv');
  await press('common.more');
  await sheet('mail-menu');
  await press('mail.modes.reply');
  await stop('compose', t('mail.outsideRecipients', { count: 1 }));
  await open(t('mail.sensitivityLabel'));
  await sheet('mail-labels');
  await press('mail.attach');
  await stop('attach', t('files.fromStorageHint'));
  await open(t('files.fromStorage'));
  await named('heading', t('files.fromStorage')).waitFor();
  await sheet('attach-from-files');
  await back();
  await press('mail.archive');
  await stop('toast', t('common.undo'));
}

export async function chat({ page, t, named, stop, sheet, press, open, hold, type, goTo }) {
  await goTo('chat');
  await stop('chats', 'Launch planning');
  await press('chat.newChat');
  await stop('new-chat', t('chat.newGroup'));
  await press('chat.newGroup');
  await named('checkbox', 'Aya Kobayashi').click();
  await stop('new-group', t('chat.createGroup'));
  await named('checkbox', 'Aya Kobayashi').click();
  await goTo('chat');
  await open(/^Sales East/);
  await stop('conversation', 'can you check the totals?');
  await hold(page.getByRole('article').filter({ hasText: t('chat.edited') }));
  await sheet('message-menu');
  await press('chat.searchRoom');
  await type('chat.searchMessages', 'quote');
  await page.getByRole('dialog').getByText('before noon').waitFor();
  await sheet('chat-search');
  await press('common.more');
  await stop('chat-menu', t('chat.leave'));
  await press('chat.members');
  await stop('members', named('button', t('chat.addPeople')));
}
