export { WarningsScreen as default } from '@/screens/preview/WarningsScreen';
