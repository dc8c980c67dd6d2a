export { ApplicationScreen as default } from '@/features/applications/detail/ApplicationScreen';
