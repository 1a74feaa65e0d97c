export function announceLanguage(language: string): void {
  document.documentElement.lang = language;
}
