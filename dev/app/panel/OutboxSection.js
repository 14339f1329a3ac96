export const OutboxSection = () => null;
