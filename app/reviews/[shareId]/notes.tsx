export { ReviewerNotesScreen as default } from '@/components/reviewer/ReviewerNotesScreen';
