import { formatBookingCode } from '@rowan/core/clinics/booking-code';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { RADII, SPACE } from '@/constants/theme';

// 21 modules of 8 points each, inside the margin of four modules that scanners expect.
const SIZE = 168;

/** Black on white in every theme, since many scanners cannot read the reverse. */
export function BookingQrCode({ code }: { code: string }): ReactNode {
  return (
    <Column align="center" gap="sm">
      <View accessible role="img" aria-label="QR code for your booking" style={styles.paper}>
        <QRCode value={code} size={SIZE} ecl="H" color="black" backgroundColor="white" />
      </View>
      <Text
        variant="heading"
        aria-label={`Booking code ${[...code].join(' ')}`}
        style={styles.code}
      >
        {formatBookingCode(code)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  paper: { padding: SPACE.xl, borderRadius: RADII.lg, backgroundColor: 'white' },
  code: { letterSpacing: 3 },
});
