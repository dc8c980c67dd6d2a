export { PrivacyNoticeScreen as default } from '@/features/legal/PrivacyNoticeScreen';
