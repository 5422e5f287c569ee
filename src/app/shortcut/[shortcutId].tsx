export { ShortcutLinkScreen as default } from '@/screens/shortcuts/ShortcutLinkScreen';
