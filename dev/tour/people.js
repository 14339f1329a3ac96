export async function calendar({ t, named, stop, sheet, press, open, type, back, goTo }) {
  await goTo('calendar');
  for (const view of ['day', 'week', 'agenda']) {
    await named('tab', t(`calendar.views.${view}`), true).click();
    await stop(`calendar-${view}`, named('button', 'Minato Foods visit'));
  }
  await open('Launch check-in');
  await stop('invitation', t('calendar.answers.accepted'));
  await back();
  await open('Quarterly pricing review');
  await stop('event', 'Agree the spring price list');
  await press('common.edit');
  await stop('edit-event', t('calendar.form.repeat'));
  await open(t('calendar.form.repeat'));
  await sheet('repeat');
  await goTo('calendar');
  await press('calendar.newEvent');
  await stop('new-event', t('calendar.form.repeat'));
  await type('calendar.title', 'Tasting');
  await back();
  await stop('discard', t('common.discardTitle'));
  await press('common.discard');
}

export async function contacts({ t, named, stop, press, open, back, goTo }) {
  await goTo('contacts');
  await stop('contacts', 'Alice Carter');
  await press('contacts.newContact');
  await press('common.save');
  await stop('new-contact', t('contacts.nameRequired'));
  await back();
  await open('Alice Carter');
  await stop('contact', named('button', t('contacts.openCard')));
  await press('common.edit');
  await stop('edit-contact', t('contacts.replaceCard'));
}

export async function directory({ t, named, stop, sheet, press, open, type, goTo }) {
  await goTo('directory');
  await open('Sales East');
  await stop('directory', named('button', 'Account manager'));
  await press('directory.role');
  await sheet('roles');
  await type('directory.search', 'Ken Mori');
  await stop('directory-search', t('directory.searchingFilter'));
  await open('Ken Mori');
  await stop('person', 'ken.mori@aozora.example');
  await press('directory.call');
  await sheet('call');
}
