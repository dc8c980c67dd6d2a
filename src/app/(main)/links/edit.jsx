export { LinkEditorScreen as default } from '@/features/links/editor/LinkEditorScreen';
