import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { i18n } from '../../i18n';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useBackHandler } from '../hooks/useBackHandler';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { useIsMountedRef } from '../hooks/useIsMountedRef';
import { AppText } from './AppText';
import { SHARED_SHEET_PROPS, sheetStyles } from './sheetStyles';

type Props = { title: string; onClose(): void; children: ReactNode };

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={i18n.t('common.close')}
    />
  );
}

/** A sheet above its screen, open while it is mounted. Its children render in a portal. */
export function ModalSheet({ title, onClose, children }: Props) {
  const sheet = useRef<BottomSheetModal>(null);
  const isMounted = useIsMountedRef();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const navigation = useAppNavigation();
  useBackHandler(true, onClose);
  // Closes when another screen opens by itself, such as a ringing alarm.
  useEffect(() => navigation.addListener('blur', () => sheet.current?.dismiss()), [navigation]);
  useEffect(() => {
    // A sheet rises only for its own input, so the keyboard of the screen beneath would cover it.
    Keyboard.dismiss();
    sheet.current?.present();
  }, []);

  return (
    <BottomSheetModal
      {...SHARED_SHEET_PROPS}
      ref={sheet}
      backdropComponent={Backdrop}
      stackBehavior="push"
      topInset={insets.top}
      // The closing animation ends after unmounting, when the screen may already show another sheet.
      onDismiss={() => isMounted.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[sheetStyles.content, { paddingBottom: bottomPadding }]}
        >
          <AppText role="heading" variant="title" numberOfLines={2}>
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
