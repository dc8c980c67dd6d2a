export { ProposalScreen as default } from '@/features/proposals/ProposalScreen';
