export { RunScreen as default } from '@/components/history/RunScreen';
