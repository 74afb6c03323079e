export { ShortlistPhotoScreen as default } from '@/components/reviewer/ShortlistPhotoScreen';
