import type { ReactNode } from "react";

import { Chip, ChipGroup } from "@/components/ui/Chip";
import type { Option } from "@/components/ui/OptionSheet";

interface ChipSelectProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipSelect<Value>({ options, value, onChange }: ChipSelectProps<Value>): ReactNode {
  return (
    <ChipGroup>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
