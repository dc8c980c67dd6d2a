export { OpportunityEditorScreen as default } from '@/features/opportunities/editor/OpportunityEditorScreen';
