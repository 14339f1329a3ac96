export const mailKeys = {
  lists: ['mail', 'lists'],
  messages: ['mail', 'messages'],
  counts: ['mail', 'counts'],
  folders: ['mail', 'counts', 'folders'],
  unread: ['mail', 'counts', 'unread'],
  sender: ['mail', 'sender'],
};

/** After a mail has entered or left a folder. */
export const reloadMailbox = (queryClient) =>
  [mailKeys.lists, mailKeys.counts].forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
