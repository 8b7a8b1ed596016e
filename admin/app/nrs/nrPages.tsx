export const nrPages = <></>;
