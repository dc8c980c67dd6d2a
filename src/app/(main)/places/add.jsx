export { AddPlaceScreen as default } from '@/features/places/AddPlaceScreen';
