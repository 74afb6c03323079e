export { HostHintsScreen as default } from '@/components/share/HostHintsScreen';
