export { StagingScreen as default } from '@/screens/staging/StagingScreen';
