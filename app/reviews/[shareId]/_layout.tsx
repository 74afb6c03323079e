export { JoinedReviewLayout as default } from '@/components/reviewer/JoinedReviewLayout';
