export const moreScreens = <></>;
