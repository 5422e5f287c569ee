export { RuleEditorScreen as default } from '@/screens/ruleEditor/RuleEditorScreen';
