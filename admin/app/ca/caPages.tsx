export const caPages = <></>;
