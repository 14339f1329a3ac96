/** A LIKE pattern for text that holds `term`, in which no character is a wildcard. */
export const containing = (term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`;
