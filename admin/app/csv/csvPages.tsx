export const csvPages = <></>;
