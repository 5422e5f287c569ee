export { AnalyzerScreen as default } from '@/screens/analyzer/AnalyzerScreen';
