export { SectionGridScreen as default } from '@/components/results/SectionGridScreen';
