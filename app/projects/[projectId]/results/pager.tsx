export { SectionPagerScreen as default } from '@/components/results/SectionPagerScreen';
