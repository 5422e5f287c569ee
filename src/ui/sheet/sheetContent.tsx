import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../Button';
import { ChoiceRow } from '../rows/ChoiceRow';
import type { RowContent } from '../rows/Row';
import { Text } from '../Text';
import { CARD_PADDING } from '../theme/metrics';

export function SheetTitle({ title, description }: { title: string; description?: string }) {
  return (
    <View style={{ gap: 4 }}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {description !== undefined && <Text color="textSecondary">{description}</Text>}
    </View>
  );
}

/** Rows whose content aligns with the sheet's title. */
export function SheetRows({ children }: { children: ReactNode }) {
  return <View style={{ marginHorizontal: -CARD_PADDING }}>{children}</View>;
}

export interface Choice<Value> extends RowContent {
  value: Value;
}

interface ChoiceListProps<Value> {
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Rows that follow the choices. */
  children?: ReactNode;
}

export function ChoiceList<Value extends string | number | null>({
  choices,
  selectedValue,
  onSelect,
  children,
}: ChoiceListProps<Value>) {
  return (
    <SheetRows>
      {choices.map(({ value, ...rowContent }) => (
        <ChoiceRow
          key={String(value)}
          {...rowContent}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
      {children}
    </SheetRows>
  );
}

export function SheetActions({
  primary,
  secondary,
}: {
  primary: ButtonProps;
  secondary?: ButtonProps;
}) {
  return (
    <View style={{ gap: 8, marginTop: 4 }}>
      <Button {...primary} />
      {secondary && <Button variant="plain" {...secondary} />}
    </View>
  );
}
