import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '@/lib/theme';
import { DialogLayer } from '@/shared/components/DialogLayer';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { SheetHeader } from '@/shared/components/SheetHeader';
import type { Location } from '@watthall/core/locations/schemas';

import { openLocation } from '../services/locationRoutes';

const MAX_WIDTH = 640;

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...props}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={{ backgroundColor: colors.backdrop }}
      />
    </View>
  );
}

/** The library's own background and handle are announced as sliders, in English. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.track }]} />
    </View>
  );
}

interface ClusterSheetProps {
  locations: Location[];
  onClose: () => void;
}

/** Lists the locations of one building. It is open for as long as it is mounted. */
export function ClusterSheet({ locations, onClose }: ClusterSheetProps) {
  const { t } = useTranslation('locations');
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const title = t('map.cluster', { count: locations.length });

  function selectLocation(id: string) {
    onClose();
    openLocation(id);
  }

  return (
    <Portal>
      <DialogLayer label={title} onDismiss={onClose}>
        <BottomSheet
          detached
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + spacing.xxl}
          bottomInset={insets.bottom + spacing.lg}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
          style={{ marginHorizontal: Math.max(spacing.lg, (width - MAX_WIDTH) / 2) }}
        >
          <BottomSheetScrollView>
            <View style={styles.content}>
              <SheetHeader title={title} onClose={onClose} />
              <View>
                {locations.map(({ id, name, address }, index) => (
                  <ListRow
                    key={id}
                    icon="business"
                    tone="success"
                    title={name}
                    subtitle={address}
                    divider={index > 0}
                    trailing={<Icon name="chevron-forward" color={colors.textMuted} />}
                    onPress={() => selectLocation(id)}
                  />
                ))}
              </View>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </DialogLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.card },
  handleArea: { alignItems: 'center', padding: spacing.sm },
  handle: { width: 36, height: 5, borderRadius: radii.pill },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
