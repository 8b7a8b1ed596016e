export const createLocalPush = () => undefined;
