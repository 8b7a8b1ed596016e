export const studyScreens = <></>;
