export { AiReviewScreen as default } from '@/components/aiReview/AiReviewScreen';
