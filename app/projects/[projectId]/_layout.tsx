export { ProjectLayout as default } from '@/components/review/ProjectLayout';
