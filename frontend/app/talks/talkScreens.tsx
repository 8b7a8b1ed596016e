export const talkScreens = <></>;
