export { DraftScreen as default } from '@/components/results/DraftScreen';
