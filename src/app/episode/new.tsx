export { NewEpisodeScreen as default } from '@/features/episodes/editor-screens';
