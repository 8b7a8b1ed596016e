export const nrScreens = <></>;
