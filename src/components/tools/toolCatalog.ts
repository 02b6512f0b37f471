import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Factory from 'lucide-react-native/icons/factory';
import Files from 'lucide-react-native/icons/files';
import Layers from 'lucide-react-native/icons/layers';
import Package from 'lucide-react-native/icons/package';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import Weight from 'lucide-react-native/icons/weight';
import type { Tool } from '../../store/domain/calculation';

export const TOOL_CATALOG: Record<Tool, { title: string; icon: LucideIcon; route: string }> = {
  carton: { title: 'Carton', icon: Package, route: 'carton' },
  sheet: { title: 'Sheet / Stiffener', icon: Layers, route: 'sheet' },
  roll2ply: { title: '2-Ply Roll', icon: Cylinder, route: 'two-ply-roll' },
  plant: { title: 'Plant Costing', icon: Factory, route: 'plant-costing' },
  deckle: { title: 'Deckle Slitter', icon: Scissors, route: 'deckle' },
  gsm: { title: 'GSM', icon: Scale, route: 'gsm' },
  gsmWeight: { title: 'GSM to Weight', icon: Weight, route: 'gsm-to-weight' },
  reelSheets: { title: 'Reel to Sheets', icon: Files, route: 'reel-to-sheets' },
  reelDiameter: { title: 'Reel Diameter to Weight', icon: CircleDot, route: 'reel-diameter' },
};

/** Opens a tool, on the saved calculation `id` if there is one. `navigate` makes a double tap open one screen. */
export function openTool(tool: Tool, id?: string): void {
  router.navigate({ pathname: `/calculators/${TOOL_CATALOG[tool].route}`, params: id ? { id } : {} });
}
