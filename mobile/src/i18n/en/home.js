export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  search: {
    placeholder: 'A name, a number or any words',
    title: 'Search all of your work',
    hint: 'Colleagues, chats, your inbox and your contacts, in one place.',
    noMatchesHint: 'Check the spelling, or try fewer words.',
    sections: { people: 'People', chats: 'Chats', messages: 'Messages', mail: 'Mail', contacts: 'Contacts' },
    all: {
      people: 'More people',
      chats: 'More chats',
      messages: 'More messages',
      mail: 'More mail',
      contacts: 'More contacts',
    },
  },
};
