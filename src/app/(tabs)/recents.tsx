export { RecentsScreen as default } from '@/screens/recents/RecentsScreen';
