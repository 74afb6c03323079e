export { GridScreen as default } from '@/components/review/GridScreen';
