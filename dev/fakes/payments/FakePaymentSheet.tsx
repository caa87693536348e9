import { formatRupees, type Checkout } from '@lamplight/domain';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import {
  Button,
  Card,
  Column,
  IconButton,
  Overlay,
  PillGroup,
  Row,
  Text,
} from '../../../src/components';
import { radii, sizes, spacing, ThemeProvider, useTheme } from '../../../src/theme';
import { PAYMENT_SCENARIO_NAMES, PAYMENT_SCENARIOS, type PaymentScenario } from './protocol';

const TITLE = 'Test payment';

interface SheetState {
  /** Stays set while the sheet animates out. */
  checkout: Checkout | null;
  scenario: PaymentScenario;
  /** Null while the sheet is closed. */
  resolve: ((scenario: PaymentScenario | null) => void) | null;
}

const useSheetStore = create<SheetState>(() => ({
  checkout: null,
  scenario: 'succeed',
  resolve: null,
}));

function closeSheet(scenario: PaymentScenario | null): void {
  useSheetStore.getState().resolve?.(scenario);
  useSheetStore.setState({ resolve: null });
}

/** Opens the sheet. Resolves to the chosen scenario, or to null when the sheet is dismissed. */
export function requestScenario(
  checkout: Checkout,
  scenario: PaymentScenario,
): Promise<PaymentScenario | null> {
  return new Promise(resolve => useSheetStore.setState({ checkout, scenario, resolve }));
}

function SheetContent({ description, amountPaise }: Checkout): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scenario = useSheetStore(state => state.scenario);

  return (
    <ScrollView
      style={{ backgroundColor: colors.card }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <Row>
        <Text variant="heading" role="heading" fill>
          {TITLE}
        </Text>
        <IconButton
          icon={X}
          shape="plain"
          accessibilityLabel="Close"
          onPress={() => closeSheet(null)}
        />
      </Row>
      <Card variant="tinted" gap="none">
        <Text variant="title">{formatRupees(amountPaise)}</Text>
        <Text variant="bodySmall">{description}</Text>
      </Card>
      <Column gap="xs">
        <Text variant="label">No money moves. Choose what the vendor reports.</Text>
        <PillGroup
          layout="wrap"
          options={PAYMENT_SCENARIO_NAMES.map(value => ({ value, ...PAYMENT_SCENARIOS[value] }))}
          value={scenario}
          onChange={value => useSheetStore.setState({ scenario: value })}
        />
        <Text variant="caption" color="textSecondary">
          {PAYMENT_SCENARIOS[scenario].description}
        </Text>
      </Column>
      <Button variant="strong" label="Submit payment" onPress={() => closeSheet(scenario)} />
    </ScrollView>
  );
}

/** Stands in for the vendor's native sheet. A dev entry point renders it beside `App`. */
export function FakePaymentSheet(): ReactNode {
  const { checkout, resolve } = useSheetStore();
  return (
    <ThemeProvider colorScheme={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <Overlay
        isVisible={resolve !== null}
        onClose={() => closeSheet(null)}
        accessibilityLabel={TITLE}
        position="flex-end"
        panelStyle={styles.panel}
      >
        {checkout && <SheetContent {...checkout} />}
      </Overlay>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
