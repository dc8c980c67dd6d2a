export { ApplicantsScreen as default } from '@/features/applications/review/ApplicantsScreen';
