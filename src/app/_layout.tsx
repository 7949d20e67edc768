export { AppShell as default } from '@/features/shell/app-shell';

/** A link that opens a modal gets the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };
