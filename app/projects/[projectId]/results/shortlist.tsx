export { ShortlistScreen as default } from '@/components/results/ShortlistScreen';
