export { PasteLinksScreen as default } from '@/features/links/paste/PasteLinksScreen';
