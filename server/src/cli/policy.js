export const policyCommands = [];
