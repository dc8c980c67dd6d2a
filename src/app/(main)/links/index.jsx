export { LinkLibraryScreen as default } from '@/features/links/library/LinkLibraryScreen';
