export { HomeScreen as default } from '@/features/profile/HomeScreen';
