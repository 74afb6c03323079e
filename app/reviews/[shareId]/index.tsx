export { ReviewerScreen as default } from '@/components/reviewer/ReviewerScreen';
