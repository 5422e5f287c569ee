import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import type { BuildPlan } from '@/archives/build/createBuildPlan';
import { getFileCategory } from '@/common/fileCategory';
import type { ZipRule } from '@/rules/ZipRule';
import { useServices } from '@/services/ServicesContext';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { ChevronRightIcon, FolderTreeIcon, LockIcon } from '@/ui/icons';
import { CategoryTile, TILE_SIZE } from '@/ui/IconTile';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { Touchable } from '@/ui/Touchable';

import { describeRule } from './describeRule';
import { useRuleMatches } from './useRuleMatches';

interface RuleCardProps {
  rule: ZipRule;
  unfilteredPlan: BuildPlan | undefined;
  isLocked: boolean;
  onPress: () => void;
}

export function RuleCard({ rule, unfilteredPlan, isLocked, onPress }: RuleCardProps) {
  const { colors } = useTheme();
  const { presets } = useSnapshot(useServices().ruleService.state);
  const { summary } = useRuleMatches(rule, unfilteredPlan);
  const tags = describeRule(rule, presets);
  const TrailingIcon = isLocked ? LockIcon : ChevronRightIcon;
  return (
    <Touchable
      aria-label={isLocked ? `${rule.name}, locked` : rule.name}
      accessibilityHint={[summary, ...tags].join(', ')}
      onPress={onPress}
    >
      <Card style={{ gap: 8, padding: 14 }}>
        <View style={layout.row}>
          {rule.splitByDirectory ? (
            <CategoryTile category="directory" icon={FolderTreeIcon} />
          ) : (
            <CategoryTile category={getFileCategory(`file.${rule.includedExtensions[0] ?? ''}`)} />
          )}
          <View style={layout.fill}>
            <Text variant="row" weight={600} numberOfLines={2}>
              {rule.name}
            </Text>
            <Text variant="caption">{summary}</Text>
          </View>
          <TrailingIcon size={18} color={colors.textSecondary} />
        </View>
        <View style={[layout.wrappingRow, { columnGap: 6, rowGap: 6, marginLeft: TILE_SIZE + 12 }]}>
          {tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </View>
      </Card>
    </Touchable>
  );
}
