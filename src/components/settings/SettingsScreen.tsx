import Constants from 'expo-constants';
import { router } from 'expo-router';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Percent from 'lucide-react-native/icons/percent';
import Scroll from 'lucide-react-native/icons/scroll';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLUTES } from '../../store/domain/flute';
import { useSettings } from '../../store/queries/settingsQueries';
import { BrandMark } from '../ui/BrandMark';
import { GroupLabel } from '../ui/Card';
import { ListRow, RowGroup } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScrollArea } from '../ui/ScrollArea';
import { Text } from '../ui/Text';
import { useFormatter } from '../ui/formatterContext';
import { spacing } from '../ui/tokens';
import { DisplaySettings } from './DisplaySettings';
import { PricingDefaultsDialog } from './PricingDefaultsDialog';

export function SettingsScreen(): ReactNode {
  const { currency, defaultWastagePct, defaultMarginPct, fluteFactors } = useSettings();
  const { localizeText } = useFormatter();
  const [isEditingDefaults, setIsEditingDefaults] = useState(false);
  return (
    <Screen title="Settings" isTab>
      <ScrollArea>
        <GroupLabel>Your plant</GroupLabel>
        <RowGroup>
          <ListRow
            title="Company profile"
            detail="Letterhead, stamp and quotation numbers"
            icon={Building}
            trailingIcon={ChevronRight}
            testID="action-openCompany"
            onPress={() => router.navigate('/settings/company')}
          />
          <ListRow
            title="Papers"
            detail="The papers you buy and their rates"
            icon={Scroll}
            trailingIcon={ChevronRight}
            testID="action-openPapers"
            onPress={() => router.navigate('/settings/papers')}
          />
          <ListRow
            title="Flute factors"
            detail={localizeText(FLUTES.map((flute) => `${flute} ${fluteFactors[flute]}`).join(' · '))}
            icon={AudioWaveform}
            trailingIcon={ChevronRight}
            testID="action-openFlutes"
            onPress={() => router.navigate('/settings/flutes')}
          />
          <ListRow
            title="Pricing defaults"
            detail={`Currency ${currency} · ${localizeText(`wastage ${defaultWastagePct}% · margin ${defaultMarginPct}%`)}`}
            icon={Percent}
            trailingIcon={ChevronRight}
            testID="action-openPricingDefaults"
            onPress={() => setIsEditingDefaults(true)}
          />
        </RowGroup>
        <GroupLabel>Display</GroupLabel>
        <DisplaySettings />
        <View style={styles.about}>
          <BrandMark size={32} />
          <Text weight="medium">{`Flutewise ${Constants.expoConfig?.version ?? ''}`}</Text>
          <Text size="caption" color="textMuted" style={styles.privacy}>
            Flutewise collects nothing and sends nothing.
          </Text>
        </View>
      </ScrollArea>
      {isEditingDefaults && <PricingDefaultsDialog onClose={() => setIsEditingDefaults(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.lg },
  privacy: { textAlign: 'center' },
});
