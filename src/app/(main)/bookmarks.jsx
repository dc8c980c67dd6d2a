export { BookmarksScreen as default } from '@/features/bookmarks/BookmarksScreen';
