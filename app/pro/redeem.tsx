export { RedeemScreen as default } from '@/components/pro/RedeemScreen';
