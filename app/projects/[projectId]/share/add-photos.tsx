export { AddSharedPhotosScreen as default } from '@/components/share/AddSharedPhotosScreen';
