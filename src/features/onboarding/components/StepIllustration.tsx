import { StyleSheet, View } from 'react-native';

import { DialIllustration } from '../../../shared/components/DialIllustration';
import { Logo } from '../../../shared/components/Logo';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import type { IconName } from '../../../shared/types/icon';

/** The part of the illustration's size that its ring and a margin take up. */
const RING_FRACTION = 0.8;
const LOGO_FRACTION = 0.17;
const MIN_HEIGHT = 88;

/** Fills the height that the text leaves. On a short screen it is left out, so that the text needs no scrolling. */
export function StepIllustration({ icon, color }: { icon?: IconName; color?: string }) {
  const [{ height }, handleStageLayout] = useElementSize();
  const [dialSize, handleDialLayout] = useElementSize();
  const isVisible = height >= MIN_HEIGHT && dialSize.height > 0;
  const scale = isVisible ? Math.min(1, height / (dialSize.height * RING_FRACTION)) : 0;
  return (
    <View onLayout={handleStageLayout} style={styles.stage}>
      <View onLayout={handleDialLayout} style={[styles.dial, { transform: [{ scale }] }]}>
        <DialIllustration hasBackdrop={false} icon={icon} color={color}>
          <Logo size={dialSize.height * LOGO_FRACTION} />
        </DialIllustration>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute' },
});
