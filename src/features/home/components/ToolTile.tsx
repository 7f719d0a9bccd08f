import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Tool } from '../../../core/runtime/featureModule';
import { Touchable } from '../../../shared/components/Touchable';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { tileStyles } from './tileStyles';
import { ToolName } from './ToolName';

/** Opens a tool. Only the tool's own `Tile` subscribes to live values. */
export const ToolTile = memo(function ToolTileView({ tool }: { tool: Tool }) {
  const navigation = useAppNavigation();
  const isInGrid = tool.placement === 'grid';
  return (
    <Touchable
      testID={`tile-${tool.id}`}
      onPress={() => navigation.navigate(tool.route)}
      style={isInGrid && [tileStyles.frame, styles.tile]}
    >
      <tool.Tile />
      {isInGrid && <ToolName tool={tool} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({ tile: { minHeight: 124, paddingBottom: 11 } });
