export const checklistPages = <></>;
