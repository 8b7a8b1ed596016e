export const resourcePages = <></>;
