export { TodayScreen as default } from '@/features/episodes/today-screen';
