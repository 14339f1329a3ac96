export const connectorCommands = [];
