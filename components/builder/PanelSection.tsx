import type { Panel } from '@rowan/core/markers/marker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TOUCH_SIZE } from '@/constants/theme';
import { MarkerRow } from './MarkerRow';
import { groupToggle, type MarkerSelection } from './selection';

export function PanelSection({
  panel,
  ...selection
}: MarkerSelection & { panel: Panel }): ReactNode {
  const codes = panel.markers.map((marker) => marker.code);
  const { hasAll, extraCost, toggle } = groupToggle(codes, selection);
  const label = hasAll ? 'Remove all' : `Add all for ${extraCost}`;

  return (
    <Column gap="sm">
      <Row justify="space-between" wrap style={styles.header}>
        <Text role="heading" variant="subheading">
          {panel.name}
        </Text>
        {codes.length > 1 && (
          <Button
            compact
            variant="quiet"
            label={label}
            aria-label={`${label}: ${panel.name}`}
            onPress={toggle}
          />
        )}
      </Row>
      <ListGroup>
        {panel.markers.map((marker) => (
          <MarkerRow key={marker.code} marker={marker} {...selection} />
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { minHeight: TOUCH_SIZE } });
