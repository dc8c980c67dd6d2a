export { OpportunityScreen as default } from '@/features/opportunities/OpportunityScreen';
