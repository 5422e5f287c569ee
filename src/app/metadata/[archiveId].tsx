export { MetadataScreen as default } from '@/screens/metadata/MetadataScreen';
