export const directoryCommands = [];
