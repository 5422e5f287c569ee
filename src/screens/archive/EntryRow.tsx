import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntryNode } from '@/archives/entryTree';
import { getFileCategory } from '@/common/fileCategory';
import { ChevronDownIcon, ChevronRightIcon, FolderOpenIcon } from '@/ui/icons';
import { CategoryTile } from '@/ui/IconTile';
import { layout } from '@/ui/layout';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { Touchable } from '@/ui/Touchable';

const INDENT_WIDTH = 18;
const MAX_INDENTED_DEPTH = 4;

/** Every mounted row renders again when either function changes. */
export interface EntryRenderers {
  renderLabel: (node: EntryNode) => ReactNode;
  renderAccessory: (node: EntryNode) => ReactNode;
}

interface EntryRowProps extends EntryRenderers {
  node: EntryNode;
  isExpanded: boolean;
  onToggle: (path: string) => void;
}

export const EntryRow = memo(function EntryRow({
  node,
  isExpanded,
  onToggle,
  renderLabel,
  renderAccessory,
}: EntryRowProps) {
  return (
    <View style={layout.tightRow}>
      <EntryLabel node={node} isExpanded={isExpanded} onToggle={() => onToggle(node.path)}>
        {renderLabel(node)}
      </EntryLabel>
      {renderAccessory(node)}
    </View>
  );
});

interface EntryLabelProps {
  node: EntryNode;
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

function EntryLabel({ node, isExpanded, onToggle, children }: EntryLabelProps) {
  const { colors } = useTheme();
  const marginLeft = Math.min(node.depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH;
  const style = [layout.fill, styles.label, { marginLeft }];
  const content = (
    <>
      <CategoryTile
        category={node.isDirectory ? 'directory' : getFileCategory(node.name)}
        icon={isExpanded ? FolderOpenIcon : undefined}
        size={32}
      />
      <View style={layout.shrink}>{children}</View>
    </>
  );
  if (node.children.length === 0) return <View style={style}>{content}</View>;

  const ChevronIcon = isExpanded ? ChevronDownIcon : ChevronRightIcon;
  return (
    <Touchable
      aria-label={`${node.name} folder`}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={style}
    >
      {content}
      <View style={styles.chevron}>
        <ChevronIcon size={16} color={colors.textSecondary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    paddingLeft: 14,
    paddingVertical: 6,
  },
  chevron: { marginLeft: -6 },
});
