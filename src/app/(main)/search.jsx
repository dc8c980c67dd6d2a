export { UserSearchScreen as default } from '@/features/network/UserSearchScreen';
