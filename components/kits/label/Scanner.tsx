import { kitIdSchema } from '@rowan/core/kits/kit-id';
import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OPEN_PHONE_SETTINGS } from '@/components/navigation/openPhoneSettings';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/theme';

const LABEL_CODES: BarcodeSettings = { barcodeTypes: ['qr', 'datamatrix', 'code128'] };

type State = 'closed' | 'looking' | 'sawAnotherCode' | 'refused' | 'broken';

export function Scanner({ onScan }: { onScan: (kitId: string) => void }): ReactNode {
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [state, setState] = useState<State>('closed');
  const close = (): void => setState('closed');

  const open = (): Promise<void> => {
    Keyboard.dismiss();
    return requestPermission().then(
      ({ granted }) => setState(granted ? 'looking' : 'refused'),
      () => setState('broken'),
    );
  };

  // The box carries postal barcodes too, so the camera keeps looking until it sees a kit ID.
  function read({ data }: { data: string }): void {
    const { data: kitId } = kitIdSchema.safeParse(data);
    setState(kitId ? 'closed' : 'sawAnotherCode');
    if (kitId) onScan(kitId);
  }

  return (
    <>
      <Button variant="secondary" icon="scan-outline" label="Scan the label" onPress={open} />
      {state === 'refused' && (
        <Notice
          message="Rowan doesn't have permission to use the camera. You can type the kit ID instead."
          action={OPEN_PHONE_SETTINGS}
        />
      )}
      {state === 'broken' && (
        <Notice message="The camera didn't start. You can type the kit ID instead." />
      )}
      {(state === 'looking' || state === 'sawAnotherCode') && (
        <Sheet
          visible
          title="Scan the label"
          onClose={close}
          footer={<Button variant="secondary" label="Type it instead" onPress={close} />}
        >
          <View style={styles.viewfinder}>
            <CameraView
              barcodeScannerSettings={LABEL_CODES}
              onBarcodeScanned={read}
              onMountError={() => setState('broken')}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <Text color="muted" align="center">
            {state === 'looking'
              ? "Point the camera at the code on your tube's label."
              : "That code isn't a kit ID. Try the one on your tube's label."}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.lg,
    backgroundColor: 'black',
  },
});
