export const editing = {
  conflict: 'This was changed elsewhere, so nothing was saved. What you typed is still here.',
  catchUp: 'Load changes',
  caughtUp: 'This is the latest version, with your changes on top. Check it, then save.',
  tooLong: 'This is too long.',
  reasons: {
    no_collection: 'Your account has nowhere to save this. Ask your administrator.',
    rule_fixes_days: 'The way this series repeats does not allow that move. Change Repeat too, or move only one event.',
  },
};
