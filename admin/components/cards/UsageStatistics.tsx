export const UsageStatistics = () => null;
