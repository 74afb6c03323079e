export { AddPhotosScreen as default } from '@/components/projects/AddPhotosScreen';
