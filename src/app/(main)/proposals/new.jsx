export { ProposalComposerScreen as default } from '@/features/proposals/ProposalComposerScreen';
