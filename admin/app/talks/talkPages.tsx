export const talkPages = <></>;
