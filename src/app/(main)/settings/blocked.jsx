export { BlockedListScreen as default } from '@/features/moderation/BlockedListScreen';
