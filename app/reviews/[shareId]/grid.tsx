export { ReviewerGridScreen as default } from '@/components/reviewer/ReviewerGridScreen';
