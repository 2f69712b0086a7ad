export { RulesScreen as default } from '@/features/rules/components/RulesScreen';
