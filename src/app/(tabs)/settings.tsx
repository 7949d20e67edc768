export { AppSettingsScreen as default } from '@/features/settings/app-settings-screen';
