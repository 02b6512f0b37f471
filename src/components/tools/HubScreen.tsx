import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Tool } from '../../store/domain/calculation';
import { BrandMark } from '../ui/BrandMark';
import { GroupLabel } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { Text } from '../ui/Text';
import { brandColors } from '../ui/colors';
import { createStylesHook } from '../ui/theme';
import { radius, spacing } from '../ui/tokens';
import { RecentCartons } from './RecentCartons';
import { openTool, TOOL_CATALOG } from './toolCatalog';

const MIN_TILE_WIDTH = 130;

function CartonTile(): ReactNode {
  const styles = useStyles();
  const { title, icon: CartonIcon } = TOOL_CATALOG.carton;
  return (
    <Pressable testID="action-open-carton" onPress={() => openTool('carton')} style={styles.cartonTile}>
      <CartonIcon color={brandColors.kraft} size={48} strokeWidth={1.5} />
      <View style={styles.label}>
        <Text size="title" weight="semibold" style={styles.cartonTitle}>
          {title}
        </Text>
        <Text style={styles.cartonDetail}>3, 5 and 7-ply box cost, in mm or inches</Text>
      </View>
      <ChevronRight color={brandColors.onTeal} size={22} />
    </Pressable>
  );
}

function ToolGrid({ tools }: { tools: readonly Tool[] }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {tools.map((tool) => (
        <Pressable
          key={tool}
          testID={`action-open-${TOOL_CATALOG[tool].route}`}
          onPress={() => openTool(tool)}
          style={[styles.tile, { minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2) }]}
        >
          <Icon icon={TOOL_CATALOG[tool].icon} color="primary" size={22} />
          <Text weight="medium" style={styles.label}>
            {TOOL_CATALOG[tool].title}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export function HubScreen(): ReactNode {
  return (
    <Screen title="Flutewise" isTab headerIcon={<BrandMark size={36} />}>
      <ScrollArea>
        <CartonTile />
        <GroupLabel>Board and reels</GroupLabel>
        <ToolGrid tools={['sheet', 'roll2ply', 'plant', 'deckle']} />
        <GroupLabel>Paper toolbox</GroupLabel>
        <ToolGrid tools={['gsm', 'gsmWeight', 'reelSheets', 'reelDiameter']} />
        <RecentCartons />
      </ScrollArea>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  cartonTile: {
    minHeight: 108,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: brandColors.teal,
  },
  cartonTitle: { color: brandColors.onTeal },
  cartonDetail: { color: brandColors.onTealMuted },
  label: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
