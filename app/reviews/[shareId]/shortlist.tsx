export { ShortlistScreen as default } from '@/components/reviewer/ShortlistScreen';
