import Check from 'lucide-react-native/icons/check';
import type { IconSource } from '../Icon';
import { MenuRow } from '../MenuRow';
import type { Option } from '../Option';
import { useSheet } from './SheetContext';

interface SheetOption<Value> extends Option<Value> {
  icon?: IconSource;
  description?: string;
  isDestructive?: boolean;
}

interface OptionSheetRequest<Value> {
  title?: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: Value;
}

/** Returns `chooseOption`, which resolves to the chosen value, or undefined when dismissed. */
export function useOptionSheet() {
  const openSheet = useSheet();

  return function chooseOption<Value>(request: OptionSheetRequest<Value>) {
    return openSheet<Value>({
      title: request.title,
      render: (close) =>
        request.options.map(({ value, label, ...rowProps }) => (
          <MenuRow
            key={label}
            title={label}
            trailingIcon={value === request.selectedValue ? Check : null}
            onPress={() => close(value)}
            {...rowProps}
          />
        )),
    });
  };
}
