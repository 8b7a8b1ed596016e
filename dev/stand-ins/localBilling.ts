export const createLocalBilling = () => undefined;
