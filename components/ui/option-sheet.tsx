import { View } from "react-native";
import { type OptionContent, OptionRow } from "./option-row";
import { Sheet } from "./sheet";

export interface Option<Value> extends OptionContent {
  value: Value;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet that selects one value and then closes. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} className="gap-2">
        {options.map(({ value: optionValue, ...content }) => (
          <OptionRow
            key={String(optionValue)}
            isSelected={optionValue === value}
            onSelect={() => selectValue(optionValue)}
            {...content}
          />
        ))}
      </View>
    </Sheet>
  );
}
