/** A phone's screen reader takes its language from the system. */
export const announceLanguage = (_language: string) => undefined;
