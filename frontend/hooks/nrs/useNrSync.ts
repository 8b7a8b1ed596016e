export function useNrSync() {}
