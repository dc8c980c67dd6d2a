export { OwnApplicationsScreen as default } from '@/features/applications/own/OwnApplicationsScreen';
